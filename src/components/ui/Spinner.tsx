import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

export function Spinner({
  color = 'primary',
}: {
  color?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors[color]}
    />
  );
}
