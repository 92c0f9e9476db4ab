import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** Reports what `useQuerySubscriptions` reports when the owner comes back. */
export async function returnToForeground(): Promise<void> {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
