import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { TextButtonProps } from '../controls/TextButton';

export interface ToastContent {
  tone: 'success' | 'error';
  message: string;
  action?: TextButtonProps;
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'message', props: content, visibilityTime: content.action ? 8000 : 3500 });
  AccessibilityInfo.announceForAccessibility(content.message);
}
