import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable surface: it shrinks while pressed. */
export function PressableScale({ label, style, ...props }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number): void =>
    scale.set(withTiming(value, { duration: motion.pressDurationMs }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={() => animateScale(motion.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
