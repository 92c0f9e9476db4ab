import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getLocation } from '@/domain/automation/blockers';
import {
  getPlannerSettings,
  getPlanningBands,
} from '@/domain/automation/createPlanInput';
import { SELL_RESERVE_SOC } from '@/domain/planner/directives';
import { isSolarAwareCheaper } from '@/domain/planner/getDefaultPlannerSettings';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { changePlannerSettings } from '@/operations/automation/changeAutomation';
import { SPACING } from '@/theme/metrics';
import type { AutomationRecords } from '@/types/automation';

import type { AutomationProps } from './AutomationProps';
import { ChargeTargetSheet } from './ChargeTargetSheet';

function getSolarDescriptionKey(
  records: AutomationRecords,
  isSolarAware: boolean,
): 'noLocation' | 'on' | 'off' | 'offIsCheaper' {
  if (!getLocation(records.details)) {
    return 'noLocation';
  }
  if (isSolarAware) {
    return 'on';
  }
  return isSolarAwareCheaper(getPlanningBands(records))
    ? 'off'
    : 'offIsCheaper';
}

export function PlannerSettingsList({
  records,
}: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const { mutate: change } = usePlanOperation(changePlannerSettings);
  const { isSolarAware, isSellEnabled, targetSoc } =
    getPlannerSettings(records);
  const limits = records.controls?.state.limits;
  const solarKey = getSolarDescriptionKey(records, isSolarAware);
  const reserveSoc = Math.max(SELL_RESERVE_SOC, limits?.minSoc ?? 0);

  return (
    <>
      <ListGroup title={t('automation.settings.title')}>
        <SwitchRow
          icon="white-balance-sunny"
          iconColor="solar"
          title={t('automation.settings.solar.title')}
          description={t(`automation.settings.solar.${solarKey}`)}
          isOn={isSolarAware && solarKey !== 'noLocation'}
          isDisabled={isOffline || solarKey === 'noLocation'}
          onChange={isOn => change({ isSolarAware: isOn })}
        />
        {solarKey === 'noLocation' && (
          <ListRow
            icon="map-marker-outline"
            iconColor="solar"
            title={t('automation.blockers.detailsMissing.action')}
            onPress={() => navigation.navigate('PlantDetails')}
          />
        )}
        <SwitchRow
          icon="cash-clock"
          iconColor="gridExport"
          title={t('automation.settings.sell.title')}
          description={
            limits?.supportsSell
              ? t('automation.settings.sell.on', { soc: reserveSoc })
              : t('automation.settings.sell.unsupported')
          }
          isOn={isSellEnabled}
          isDisabled={isOffline || !limits?.supportsSell}
          onChange={isOn => change({ isSellEnabled: isOn })}
        />
        <ListRow
          icon="battery-charging-high"
          title={t('automation.settings.target.title')}
          description={t('automation.settings.target.description')}
          isDisabled={isOffline}
          trailing={
            <View style={styles.target}>
              <Text variant="strong">{targetSoc}%</Text>
              <Chevron />
            </View>
          }
          onPress={() => setIsEditingTarget(true)}
        />
      </ListGroup>
      {isEditingTarget && (
        <ChargeTargetSheet
          initialSoc={targetSoc}
          minSoc={reserveSoc}
          onSave={soc => change({ targetSoc: soc })}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
});
