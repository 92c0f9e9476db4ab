import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

import { NotificationBanner } from './NotificationBanner';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { TestLoginButton } from './TestLoginButton';

export function DevOverlay({ fakes }: { fakes: FakeAdapters }): ReactElement {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View testID="dev-overlay" style={[styles.overlay, { marginTop }]}>
      <TestLoginButton />
      <NotificationBanner notifier={fakes.notifier} />
      <Touchable
        aria-label="Open simulator"
        onPress={() => setIsPanelOpen(true)}
        style={styles.handleTarget}
      >
        <View style={styles.handle}>
          <Icon name="flask-outline" size={12} />
        </View>
      </Touchable>
      {isPanelOpen && (
        <SimulatorPanel fakes={fakes} onClose={() => setIsPanelOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // As narrow as the screen's gutter, so that it covers no control.
  handleTarget: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: GUTTER,
    paddingVertical: 2 * SPACING,
    paddingLeft: 2,
  },
  handle: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: SPACING,
    borderBottomLeftRadius: SPACING,
    backgroundColor: colors.outlineVariant,
  },
}));
