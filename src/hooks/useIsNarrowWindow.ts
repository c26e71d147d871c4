import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether columns are tight, because of a small phone or large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
