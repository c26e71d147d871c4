import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color={colors.primary} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={colors.fieldBorder} />
  );
}
