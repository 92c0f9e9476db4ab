import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Dot } from '@/components/ui/Dot';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import type { AlertEvent } from '@/types/alert';

import { ALERT_ICONS } from './alertIcons';

interface AlertEventRowProps {
  event: AlertEvent;
  /** The rows of one day form one card. */
  isFirst: boolean;
  isLast: boolean;
  onMarkRead: (eventIds: string[]) => void;
}

export function AlertEventRow({
  event,
  isFirst,
  isLast,
  onMarkRead,
}: AlertEventRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, type, title, message, read } = event;
  const time = useFormatters().formatTime(event.at);
  const summary = `${title}, ${time}. ${message}`;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      <ListRow
        {...ALERT_ICONS[type]}
        accessible
        title={title}
        description={message}
        aria-label={read ? undefined : t('alerts.history.unread', { summary })}
        accessibilityHint={read ? undefined : t('alerts.history.markRead')}
        onPress={read ? undefined : () => onMarkRead([id])}
        trailing={false}
        titleAccessory={
          <View style={styles.status}>
            {!read && <Dot color="primary" />}
            <Text
              variant={read ? 'caption' : 'label'}
              color={read ? 'onSurfaceVariant' : 'primary'}
            >
              {time}
            </Text>
          </View>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.surface },
  first: {
    paddingTop: SPACING / 2,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: {
    paddingBottom: SPACING / 2,
    marginBottom: SPACING,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  divider: { marginHorizontal: GUTTER },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING / 2,
    paddingTop: 1,
  },
}));
