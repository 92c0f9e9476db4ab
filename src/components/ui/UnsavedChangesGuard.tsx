import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** Asks before the screen closes while `hasChanges` is true. */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardSheet
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onKeep={() => setBlockedAction(undefined)}
    />
  );
}
