import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { PressableScale } from '../animations/PressableScale';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
