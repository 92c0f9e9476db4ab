import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { Preferences } from '@/types/preferences';

const initialState: Preferences = {
  activePlantId: null,
  widgetPlantId: null,
  theme: 'system',
  powerUnit: 'W',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ): Preferences => ({ ...state, ...action.payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
