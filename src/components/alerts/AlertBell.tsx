import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHasPro } from '@/hooks/useHasPro';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUnreadAlertCount } from '@/hooks/useUnreadAlertCount';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS } from '@/theme/metrics';

const MAX_SHOWN_COUNT = 99;

/** Opens Alerts. It is crossed out while a Pro owner's alerts cannot arrive. */
export function AlertBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasPro = useHasPro();
  const { permission = 'granted' } = useNotificationPermission();
  const storedUnreadCount = useUnreadAlertCount();
  const count = hasPro ? storedUnreadCount : 0;
  const isMuted = hasPro && permission !== 'granted';
  const label = t('alerts.bell.label', { count });
  return (
    <View>
      <IconButton
        icon={isMuted ? 'bell-off-outline' : 'bell-outline'}
        label={isMuted ? t('alerts.bell.muted', { label }) : label}
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="small" color="onError" maxFontSizeMultiplier={1.3}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 21,
    paddingHorizontal: 4,
    paddingVertical: 1.5,
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
