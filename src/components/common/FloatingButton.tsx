import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import type { IconName } from './Icon';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** A list's main action. Pad the list with `useContentPadding({ hasFloatingButton: true })`. */
export function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return <Button label={label} icon={icon} onPress={onPress} style={[styles.button, { bottom }]} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));
