import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value; the theme's text colour by default. */
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
