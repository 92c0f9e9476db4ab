import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { SECOND_MS } from '@/utils/duration';
import type { FakeNotifier } from '@dev/fakes/fakeNotifier';

import { useFakeState } from './useFakeState';

const VISIBLE_DURATION_MS = 6 * SECOND_MS;

/** Stands in for the system's banner, and shows each notification in turn. */
export function NotificationBanner({
  notifier,
}: {
  notifier: FakeNotifier;
}): ReactElement | null {
  const styles = useStyles();
  const { fired } = useFakeState(notifier);
  const [shownCount, setShownCount] = useState(fired.length);
  const notification = fired[shownCount];

  useEffect(() => {
    const timer = setInterval(notifier.deliverDue, SECOND_MS);
    return () => clearInterval(timer);
  }, [notifier]);

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    const timer = setTimeout(
      () => setShownCount(count => count + 1),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) {
    return null;
  }
  const dismiss = (): void => setShownCount(shownCount + 1);
  return (
    <View testID="notification-banner" style={styles.banner}>
      <Touchable
        onPress={() => {
          dismiss();
          notifier.tap(notification.target);
        }}
        style={styles.content}
      >
        <IconBadge name="bell-ring-outline" />
        <View style={styles.text}>
          <Text variant="strong">{notification.title}</Text>
          <Text variant="caption">{notification.body}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label="Dismiss notification"
        onPress={dismiss}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    margin: SPACING,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS + SPACING / 2,
    backgroundColor: colors.surfaceVariant,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
    padding: 1.5 * SPACING,
  },
  text: { flex: 1 },
}));
