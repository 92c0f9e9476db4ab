import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** Opens the upgrade sheet. */
  onPress: () => void;
}

export interface SystemBarsProps {
  /** The colour of the bars' icons. */
  style: 'light' | 'dark';
}

/** The components that an entry point hands to the app. */
export interface EntryComponents {
  AdSlot: ComponentType<AdSlotProps>;
  SystemBars: ComponentType<SystemBarsProps>;
}
