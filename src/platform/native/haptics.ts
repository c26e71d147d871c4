import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticFeedback, Haptics } from '../Haptics';

const NATIVE_FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  trigger: feedback => trigger(NATIVE_FEEDBACK_TYPES[feedback]),
};
