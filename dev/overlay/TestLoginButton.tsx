import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { accountRepository } from '@/database/accountRepository';
import { useOperation } from '@/hooks/useOperation';
import { useAppRecord } from '@/hooks/useRecord';
import { linkAccount } from '@/operations/session/linkAccount';
import { GUTTER, SPACING } from '@/theme/metrics';
import { TEST_LOGIN } from '@dev/testLogins';

/** Shown over the link screen's empty top corner. */
export function TestLoginButton(): ReactElement | null {
  const account = useAppRecord(accountRepository);
  const link = useOperation(services => linkAccount(services, TEST_LOGIN));
  if (account !== null && !account?.isSessionExpired) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      icon="flask-outline"
      label="Use test login"
      isBusy={link.isPending}
      onPress={link.mutate}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 1.5 * SPACING, right: GUTTER },
});
