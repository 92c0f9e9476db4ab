import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import type { ToastAction } from '@/utils/showToast';

import { Button } from './Button';
import { Icon } from './Icon';
import type { NoticeTone } from './Notice';
import { TONE_STYLES } from './Notice';
import { Text } from './Text';

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({
  tone,
  text1: message,
  isVisible,
  hide,
  props: { action },
}: ToastProps & { tone: NoticeTone }): ReactElement | null {
  const styles = useStyles();
  const { icon, color } = TONE_STYLES[tone];
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="strong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: props => <ToastCard {...props} tone="success" />,
  error: props => <ToastCard {...props} tone="error" />,
  info: props => <ToastCard {...props} tone="info" />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: 1.5 * SPACING,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, marginVertical: 1.5 * SPACING },
}));
