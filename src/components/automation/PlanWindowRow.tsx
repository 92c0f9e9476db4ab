import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRule } from '@/components/rules/describeRule';
import { ACTION_STYLES } from '@/components/schedule/describeSlot';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MAX_SOC } from '@/domain/schedule/slots';
import type { PlanWindow } from '@/types/plan';
import type { Rule } from '@/types/rule';
import { formatMoney, formatPrice } from '@/utils/format';

interface PlanWindowRowProps {
  window: PlanWindow;
  times: string;
  rules: Rule[];
}

function getTitle({
  action,
  reason,
  blockedBy,
  targetSoc: soc,
}: PlanWindow): string {
  if (action === 'sell' && blockedBy) {
    return i18next.t('automation.plan.noSale');
  }
  if (reason === 'solarCoversCharge') {
    return i18next.t('automation.plan.noCharge');
  }
  if (reason === 'selfUse') {
    return i18next.t('automation.plan.selfUse');
  }
  return action === 'hold' && soc < MAX_SOC
    ? i18next.t('automation.plan.holdAt', { soc })
    : i18next.t(`schedule.action.${action}`, { soc });
}

function WindowAmount({ window }: { window: PlanWindow }): ReactElement | null {
  const { costP, priceP } = window;
  if (costP === undefined) {
    return null;
  }
  return (
    <View style={styles.amount}>
      <Text variant="strong">
        {Math.round(costP) < 0 && '+'}
        {formatMoney(-costP)}
      </Text>
      {priceP !== undefined && (
        <Text variant="caption">
          {i18next.t('automation.plan.price', { price: formatPrice(priceP) })}
        </Text>
      )}
    </View>
  );
}

export function PlanWindowRow({
  window,
  times,
  rules,
}: PlanWindowRowProps): ReactElement {
  const { t } = useTranslation();
  const { action, reason, targetSoc, ruleId, blockedBy } = window;
  const rule = rules.find(({ id }) => id === ruleId);
  const { icon, color } =
    reason === 'solarCoversCharge'
      ? ({ icon: 'weather-sunny', color: 'solar' } as const)
      : ACTION_STYLES[action];
  const lines = [
    `${times} · ${t(`automation.plan.reasons.${reason}`, { soc: targetSoc })}`,
    rule && describeRule(rule),
    blockedBy && t(`automation.plan.blockedBy.${blockedBy}`),
  ];
  return (
    <ListRow
      accessible
      icon={blockedBy ? 'cancel' : icon}
      iconColor={blockedBy ? 'warning' : color}
      title={getTitle(window)}
      description={lines.filter(Boolean).join('\n')}
      descriptionColor={blockedBy && 'warning'}
      trailing={blockedBy ? undefined : <WindowAmount window={window} />}
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
