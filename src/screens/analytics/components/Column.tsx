import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

export const MAX_COLUMN_HEIGHT = 96;
const MIN_COLUMN_HEIGHT = 2;

interface ColumnProps {
  /** From 0 to 1. */
  ratio: number;
  isHighlighted: boolean;
}

export function Column({ ratio, isHighlighted }: ColumnProps): ReactElement {
  const styles = useStyles();
  const height = Math.max(MIN_COLUMN_HEIGHT, ratio * MAX_COLUMN_HEIGHT);
  return <View style={[styles.column, { height }, !isHighlighted && styles.muted]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    width: '68%',
    maxWidth: 56,
    alignSelf: 'center',
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
    backgroundColor: colors.primary,
  },
  muted: { opacity: 0.45 },
}));
