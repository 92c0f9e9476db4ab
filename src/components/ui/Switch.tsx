import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

export interface SwitchState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Switch({
  label,
  onChange,
  ...state
}: SwitchState & { label: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={state.isOn}
      aria-busy={state.isBusy}
      disabled={state.isDisabled || state.isBusy}
      onPress={() => onChange(!state.isOn)}
      style={styles.target}
    >
      <SwitchIndicator {...state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
