import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { ReportCosts } from '@/types/report';

import { EstimateCard } from './EstimateCard';
import { LoadProgress } from './LoadProgress';

interface CostSectionProps {
  costs: ReportCosts;
  hasSyncFailed: boolean;
}

export function CostSection({
  costs,
  hasSyncFailed,
}: CostSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (costs.status) {
    case 'noTariff':
      return (
        <ListGroup>
          <ListRow
            icon="tag-outline"
            iconColor="gridImport"
            title={t('reports.costs.addTariff')}
            description={t('reports.costs.addTariffMessage')}
            onPress={() => navigation.navigate('Tariff')}
          />
        </ListGroup>
      );
    case 'noData':
      return <Notice message={t('reports.costs.noData')} />;
    case 'loading':
      return (
        <LoadProgress
          title={t(
            hasSyncFailed ? 'reports.costs.paused' : 'reports.costs.loading',
          )}
          unit="day"
          loadedCount={costs.loadedDayCount}
          totalCount={costs.dayCount}
        />
      );
    case 'ready':
      return <EstimateCard estimate={costs.estimate} />;
  }
}
