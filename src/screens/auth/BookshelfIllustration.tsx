import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { LabelPreview } from '../../components/labels/LabelPreview';
import { getTagTemplate } from '../../constants/tagTemplates';
import { subjectColors } from '../../constants/theme';
import type { LabelContent } from '../../domain/labels/types';
import { useTheme } from '../../hooks/useTheme';

const SHELF_WIDTH = 164;
const SHELF_HEIGHT = 132;
const LABEL_WIDTH = 206;
/** Below this the form needs the room. */
const MIN_WINDOW_HEIGHT = 660;

const [indigo, blue, green, amber, pink] = subjectColors;
const BOOKS = [
  { x: 8, width: 28, height: 120, color: indigo },
  { x: 41, width: 22, height: 100, color: pink },
  { x: 68, width: 30, height: 130, color: amber },
  { x: 103, width: 24, height: 106, color: green },
  { x: 132, width: 26, height: 116, color: blue },
];

const LABEL_CONTENT: LabelContent = {
  targetType: 'book',
  targetLabel: "Charlotte's Web",
  studentName: 'Amara Okafor',
  className: '4B',
  schoolName: 'Riverside Primary',
  code: { symbology: 'qr', payload: 'Classmark' },
};

export function BookshelfIllustration(): ReactElement | null {
  const { colors } = useTheme();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) {
    return null;
  }

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SHELF_WIDTH} height={SHELF_HEIGHT}>
        {BOOKS.map(({ x, width, height, color }) => (
          <G key={x} transform={`translate(${x} ${SHELF_HEIGHT - height})`}>
            <Rect width={width} height={height} rx={5} fill={color} />
            <Rect y={14} width={width} height={4} fill={colors.onAccent} opacity={0.4} />
          </G>
        ))}
      </Svg>
      <View style={styles.label}>
        <LabelPreview
          template={getTagTemplate('book-label')}
          content={LABEL_CONTENT}
          width={LABEL_WIDTH}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { maxWidth: 350, marginTop: 20 },
  label: { position: 'absolute', top: 32, right: 0, transform: [{ rotate: '-6deg' }] },
});
