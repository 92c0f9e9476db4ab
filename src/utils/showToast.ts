import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const BRIEF_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast(
  type: 'success' | 'error' | 'info',
  message: string,
  action?: ToastAction,
): void {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime:
      type === 'error' || action ? LONG_DURATION_MS : BRIEF_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
