import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const SLIDE_DISTANCE = 80;

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: 200 }));
  }, [offset]);
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, slide]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      ) : null}
    </Animated.View>
  );
}

/**
 * The app's one modal shell: a bottom sheet that is open while it is mounted.
 * Its content is in a portal, so it sees no context of the screen that opens it.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={props.onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.modal}
            contentContainerStyle={styles.surface}
          >
            <SheetPanel {...props} />
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: GUTTER },
  // On iOS, Paper shrinks only the outer of two views; maxHeight limits the inner.
  surface: { flexShrink: 1, maxHeight: '100%', shadowOpacity: 0, elevation: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 1.5 * RADIUS,
    borderTopRightRadius: 1.5 * RADIUS,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: GUTTER,
    paddingBottom: 1.5 * SPACING,
    paddingLeft: GUTTER + SPACING / 2,
    paddingRight: SPACING,
  },
  titles: { flex: 1 },
  content: { gap: SPACING, paddingHorizontal: GUTTER },
  footer: { gap: SPACING, paddingHorizontal: GUTTER, paddingTop: GUTTER },
}));
