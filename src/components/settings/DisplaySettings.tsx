import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/hooks/usePreference';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { PowerUnit, ThemePreference } from '@/types/preferences';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];
const POWER_UNITS: PowerUnit[] = ['W', 'kW'];

function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="strong">{props.label}</Text>
      <SegmentedControl isInset {...props} />
    </View>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = usePreference('theme');
  const powerUnit = usePreference('powerUnit');
  const updatePreferences = useUpdatePreferences();
  return (
    <ListGroup title={t('settings.display')}>
      <ChoiceRow
        label={t('settings.theme')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={value => updatePreferences({ theme: value })}
      />
      <ChoiceRow
        label={t('settings.powerUnit')}
        options={POWER_UNITS.map(value => ({
          value,
          label: t(`settings.powerUnits.${value}`),
        }))}
        value={powerUnit}
        onChange={value => updatePreferences({ powerUnit: value })}
      />
      <ListRow
        icon="widgets-outline"
        title={t('settings.widget')}
        description={t('settings.widgetDescription')}
        onPress={() => navigation.navigate('WidgetSettings')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING,
    paddingHorizontal: GUTTER,
    paddingVertical: 1.5 * SPACING,
  },
});
