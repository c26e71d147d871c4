import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../constants/theme';

/** The width of a screen's column inside its gutters, known before the first layout. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, sizes.maxContentWidth) - 2 * spacing.gutter;
}
