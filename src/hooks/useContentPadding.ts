import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Keeps scrolling content inside the gutter and clear of the home bar and a floating button. */
export function useContentPadding({ hasFloatingButton = false }): ContentPadding {
  const buttonClearance = hasFloatingButton ? sizes.button + spacing.lg : 0;
  return {
    paddingHorizontal: spacing.gutter,
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg + buttonClearance,
  };
}
