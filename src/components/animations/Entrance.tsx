import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../constants/theme';

interface EntranceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its content in and lifts it once. Reanimated skips this under reduced motion. */
export function Entrance({ style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.openDurationMs })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.enterOffset }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
