import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { roundUpSoc } from '@/domain/planner/directives';
import { MAX_SOC } from '@/domain/schedule/slots';

const SOC_STEP = 5;

interface ChargeTargetSheetProps {
  initialSoc: number;
  minSoc: number;
  onSave: (soc: number) => void;
  onClose: () => void;
}

/** Saves once, so that stepping through values causes one write. */
export function ChargeTargetSheet({
  initialSoc,
  minSoc,
  onSave,
  onClose,
}: ChargeTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const [soc, setSoc] = useState(initialSoc);
  const lowestSoc = roundUpSoc(minSoc);
  const title = t('automation.settings.target.title');
  return (
    <ConfirmSheet
      title={title}
      message={t('automation.settings.target.message')}
      confirmLabel={t('common.save')}
      onConfirm={() => {
        onSave(soc);
        onClose();
      }}
      onCancel={onClose}
    >
      <Card>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="primary"
            label={t('automation.settings.target.lower')}
            isDisabled={soc <= lowestSoc}
            onPress={() => setSoc(soc - SOC_STEP)}
          />
          <Text variant="display" aria-live="polite">
            {soc}%
          </Text>
          <IconButton
            icon="plus"
            color="primary"
            label={t('automation.settings.target.raise')}
            isDisabled={soc >= MAX_SOC}
            onPress={() => setSoc(soc + SOC_STEP)}
          />
        </View>
        <Slider
          label={title}
          value={soc}
          min={lowestSoc}
          max={MAX_SOC}
          step={SOC_STEP}
          onChange={setSoc}
        />
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
