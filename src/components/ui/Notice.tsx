import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { applyOpacity } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type NoticeTone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  action?: { label: string; onPress: () => void };
}

export const TONE_STYLES: Record<
  NoticeTone,
  { color: ColorName; icon: IconName }
> = {
  neutral: { color: 'onSurfaceVariant', icon: 'information-outline' },
  info: { color: 'gridImport', icon: 'information-outline' },
  success: { color: 'primary', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

/** An inline banner that states a condition and, optionally, its remedy. */
export function Notice({
  tone = 'neutral',
  icon = TONE_STYLES[tone].icon,
  title,
  message,
  isBusy = false,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { color } = TONE_STYLES[tone];
  // The light theme's warning colour is too dark to tint with.
  const tint = tone === 'warning' ? colors.solarFill : colors[color];
  const backgroundColor = applyOpacity(tint, 0.13);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor }]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} size={20} />
      )}
      <View style={styles.content}>
        {title && <Text variant="strong">{title}</Text>}
        {message && (
          <Text variant="caption" color="onSurface">
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-right" color={color} size={16} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 1.5 * SPACING,
    paddingHorizontal: GUTTER,
    paddingVertical: 1.5 * SPACING,
    borderRadius: RADIUS,
  },
  content: { flex: 1, gap: 2 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -SPACING / 2,
    marginBottom: -1.5 * SPACING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING / 2,
  },
  actionLabel: { flexShrink: 1 },
});
