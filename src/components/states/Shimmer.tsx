import { PureComponent, useState, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { GradientFill } from '../common/GradientFill';

// The library's types accept only a class as the gradient.
class ShimmerGradient extends PureComponent<{ colors: string[] }> {
  override render(): ReactElement {
    return <GradientFill colors={this.props.colors} />;
  }
}

const Placeholder = createShimmerPlaceholder(ShimmerGradient);

interface ShimmerProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** Stands in the shape of content that is still loading. */
export function Shimmer({
  height,
  width = '100%',
  borderRadius = radii.card,
}: ShimmerProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The placeholder needs a width in dp to animate across.
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return (
    <View
      aria-hidden
      style={{ width, height }}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <Placeholder
        width={measuredWidth}
        height={height}
        shimmerColors={[colors.border, colors.primaryTint, colors.border]}
        shimmerStyle={{ borderRadius }}
        stopAutoRun={isMotionReduced}
        isInteraction={false}
      />
    </View>
  );
}
