import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';

import type { AutomationProps } from '../AutomationProps';

export function SourceNotices({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const { sourceFailures, isPlanKept, plan } = records.state;
  const keptMessage =
    isPlanKept && plan
      ? t('automation.sources.kept', { time: formatRecentTime(plan.createdAt) })
      : undefined;
  const accountAction = {
    label: t('automation.sources.checkAccount'),
    onPress: () => navigation.navigate('Tariff'),
  };
  return (
    <>
      {sourceFailures.map(failure => {
        const isForecast = failure === 'forecastUnavailable';
        const fallback = isForecast ? 'withoutForecast' : 'withoutSupplier';
        return (
          <Notice
            key={failure}
            tone="warning"
            icon={isForecast ? 'weather-sunny-off' : 'cloud-off-outline'}
            title={t(`automation.sources.${failure}`)}
            message={keptMessage ?? t(`automation.sources.${fallback}`)}
            action={failure === 'supplierRejected' ? accountAction : undefined}
          />
        );
      })}
    </>
  );
}
