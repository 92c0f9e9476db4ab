import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { use } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PullToRefresh } from '@/hooks/usePullToRefresh';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/themes';

interface ScreenProps {
  /** Usually a `ScreenHeader`. It stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself and sets its padding. */
  isScrollable?: boolean;
  pullToRefresh?: PullToRefresh;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  pullToRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header}
        {isScrollable ? (
          <ScrollView
            testID="screen-content"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              pullToRefresh && (
                <RefreshControl
                  refreshing={pullToRefresh.isRefreshing}
                  onRefresh={pullToRefresh.refresh}
                  colors={[colors.primary]}
                  tintColor={colors.primary}
                  progressBackgroundColor={colors.surface}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING / 2,
    paddingBottom: GUTTER,
  },
  footer: { gap: SPACING, paddingHorizontal: GUTTER, paddingVertical: SPACING },
}));
