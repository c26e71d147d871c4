import type { ReactElement } from 'react';
import Svg, { Polygon, Rect } from 'react-native-svg';

import type { Size } from '../../domain/labels/geometry';
import type { PolygonElement, RectElement } from '../../domain/labels/types';

interface LabelShapesProps {
  shapes: (RectElement | PolygonElement)[];
  size: Size;
  dpPerMm: number;
}

export function LabelShapes({ shapes, size, dpPerMm }: LabelShapesProps): ReactElement {
  return (
    <Svg
      width={size.width * dpPerMm}
      height={size.height * dpPerMm}
      viewBox={`0 0 ${size.width} ${size.height}`}
    >
      {shapes.map((shape, index) =>
        shape.type === 'rect' ? (
          <Rect
            key={index}
            {...shape.box}
            rx={shape.radius}
            fill={shape.fill}
            stroke={shape.stroke?.color}
            strokeWidth={shape.stroke?.width}
          />
        ) : (
          <Polygon
            key={index}
            points={shape.points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={shape.fill}
          />
        ),
      )}
    </Svg>
  );
}
