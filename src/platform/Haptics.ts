export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}
