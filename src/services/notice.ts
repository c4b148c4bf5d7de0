import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { t } from '@/i18n';

import type { Notice } from './types';

export function showNotice(notice: Notice): void {
  const message = t(`notice.${notice}`);
  Toast.show({ type: notice === 'intervalsSaved' ? 'success' : 'error', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
