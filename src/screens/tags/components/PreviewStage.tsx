import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

interface PreviewStageProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The tinted background of a white label or page. */
export function PreviewStage({ style, children }: PreviewStageProps): ReactElement {
  return <View style={[useStyles().stage, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
