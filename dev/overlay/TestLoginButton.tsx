import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { accountRepository } from '@/database/accountRepository';
import { useOperation } from '@/hooks/useOperation';
import { useAppRecord } from '@/hooks/useRecord';
import { linkAccount } from '@/operations/session/linkAccount';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, MIN_TARGET_SIZE, PILL_RADIUS, SPACING } from '@/theme/metrics';
import { TEST_LOGIN } from '@dev/testLogins';

/** Shown over the link screen's empty top corner. */
export function TestLoginButton(): ReactElement | null {
  const styles = useStyles();
  const account = useAppRecord(accountRepository);
  const link = useOperation(services => linkAccount(services, TEST_LOGIN));
  if (account !== null && !account?.isSessionExpired) {
    return null;
  }
  return (
    <Touchable
      disabled={link.isPending}
      onPress={() => link.mutate()}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="flask-outline" color="onPrimaryContainer" size={16} />
        <Text variant="label" color="onPrimaryContainer">
          {link.isPending ? 'Linking…' : 'Use test login'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    position: 'absolute',
    right: GUTTER,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 1.5 * SPACING,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
