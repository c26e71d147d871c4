import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { usePlatform } from './useServices';

const BRIEF_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toasts {
  showSuccess(message: string, action?: ToastAction): void;
  showError(message: string, action?: ToastAction): void;
}

/** Confirms a save or reports a rejection, with the matching haptic feedback. */
export function useToast(): Toasts {
  const { haptics } = usePlatform();
  return useMemo(() => {
    const showToast = (type: 'success' | 'error', message: string, action?: ToastAction): void => {
      haptics.trigger(type);
      AccessibilityInfo.announceForAccessibility(message);
      const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : BRIEF_DURATION_MS;
      Toast.show({ type, text1: message, props: { action }, visibilityTime });
    };
    return {
      showSuccess: (message, action) => showToast('success', message, action),
      showError: (message, action) => showToast('error', message, action),
    };
  }, [haptics]);
}
