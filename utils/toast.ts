import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export type MessageTone = 'success' | 'info' | 'warning' | 'error';

export interface ToastOptions {
  tone?: MessageTone;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  Toast.show({ text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}
