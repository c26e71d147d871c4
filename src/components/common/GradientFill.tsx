import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  horizontal: { x2: 1, y2: 0 },
  vertical: { x2: 0, y2: 1 },
  diagonal: { x2: 1, y2: 1 },
};

interface GradientFillProps {
  /** Spaced evenly. */
  colors: readonly string[];
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, behind the parent's later children. */
export function GradientFill({
  colors,
  direction = 'horizontal',
}: GradientFillProps): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
