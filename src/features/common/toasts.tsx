import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { spacing, toastConfig } from '../../ui';

const VISIBILITY_TIMES_MS = { success: 3_000, info: 4_000, error: 6_000 };

/** A toast is drawn behind an open sheet or dialog, so those show their errors inline. */
export function showToast(type: keyof typeof VISIBILITY_TIMES_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + spacing.sm} />;
}
