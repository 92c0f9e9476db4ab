import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Icon } from '@/components/ui/Icon';
import type { SwitchState } from '@/components/ui/Switch';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { OverrideKind } from '@/types/control';

interface OverrideTileProps extends SwitchState {
  kind: OverrideKind;
  status: string;
  /** True while power may flow, and the toggle can be used. */
  isHighlighted: boolean;
}

export const OVERRIDE_ICONS: Record<OverrideKind, IconName> = {
  charge: 'battery-arrow-up',
  discharge: 'battery-arrow-down',
  export: 'transmission-tower-import',
};

export function OverrideTile({
  kind,
  status,
  isHighlighted,
  onChange,
  ...state
}: OverrideTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`dashboard.overrides.${kind}`);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={status}
      aria-checked={state.isOn}
      aria-busy={state.isBusy}
      disabled={state.isDisabled || state.isBusy}
      onPress={() => onChange(!state.isOn)}
      style={[styles.tile, isHighlighted && styles.highlightedTile]}
    >
      <View style={styles.controls}>
        <Icon
          name={OVERRIDE_ICONS[kind]}
          color={isHighlighted ? 'primary' : 'onSurfaceVariant'}
        />
        <SwitchIndicator {...state} />
      </View>
      <Text
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="caption" style={styles.status}>
        {status}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    paddingVertical: 1.5 * SPACING,
    // Narrows with the screen, so that the longest label fits at 320 pt.
    paddingHorizontal: '2.8%',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  highlightedTile: { backgroundColor: colors.primaryContainer },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING,
  },
  label: { letterSpacing: -0.3 },
  status: { fontSize: 12, lineHeight: 16 },
}));
