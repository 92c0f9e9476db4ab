import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'home-lightning-bolt',
  Schedule: 'clock-outline',
  Statistics: 'chart-bar',
  Automation: 'auto-fix',
  Settings: 'cog-outline',
};

/** iOS has no trait for a tab, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      testID="tab-bar"
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              // Android drops the radius of a view that gains a background.
              collapsable={false}
              style={[styles.pill, isSelected && styles.selectedPill]}
            >
              <Icon
                name={TAB_ICONS[name]}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                size={24}
              />
            </View>
            <Text
              variant="small"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: SPACING },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
  label: { letterSpacing: -0.1 },
  selectedLabel: { fontFamily: FONTS.semiBold },
}));
