import { NavigationContext } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { use } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  // Undefined in the boundary around the whole navigator.
  const navigation = use(NavigationContext);
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        color="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      >
        {navigation?.canGoBack() && (
          <Button
            variant="text"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
