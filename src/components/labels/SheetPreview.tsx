import range from 'lodash/range';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Pressable, StyleSheet, View } from 'react-native';

import type { LabelSheet } from '../../constants/labelSheets';
import { PAPER_SIZES } from '../../constants/labelSheets';
import { lightTheme } from '../../constants/theme';
import { insetBox } from '../../domain/labels/geometry';
import type { LabelPage } from '../../domain/labels/pagination';
import { getLabelBox, getLabelSize, getLabelsPerPage } from '../../domain/labels/sheets';
import type { Label } from '../../domain/labels/types';
import { LabelArtwork } from './LabelArtwork';

/** Separates the outlines of labels that touch on the sheet. */
const OUTLINE_INSET_MM = 0.4;
/** Keeps the selection ring clear of the label's ink. */
const SELECTION_INSET_MM = -1.5;

interface SheetPreviewProps {
  sheet: LabelSheet;
  page: LabelPage<Label>;
  /** In dp. The height follows from the paper's proportions. */
  width: number;
  /** Makes each label a button. Pass it for the first page only. */
  onSelectFirstLabel?: (index: number) => void;
}

/** One page with its used, filled and empty labels. It is white in both themes. */
export function SheetPreview({
  sheet,
  page,
  width,
  onSelectFirstLabel,
}: SheetPreviewProps): ReactElement {
  const { firstLabelIndex, labels } = page;
  const paper = PAPER_SIZES[sheet.paperSize];
  const dpPerMm = width / paper.widthMm;
  const labelsPerPage = getLabelsPerPage(sheet);
  const pageSize = { width, height: paper.heightMm * dpPerMm };

  function getPosition(index: number, insetMm: number): ViewStyle {
    const box = insetBox(getLabelBox(sheet, index), insetMm);
    return {
      position: 'absolute',
      left: box.x * dpPerMm,
      top: box.y * dpPerMm,
      width: box.width * dpPerMm,
      height: box.height * dpPerMm,
    };
  }

  function renderOutline(index: number): ReactElement {
    const isUsed = index < firstLabelIndex;
    const isFirst = onSelectFirstLabel !== undefined && index === firstLabelIndex;
    const position = getPosition(index, isFirst ? SELECTION_INSET_MM : OUTLINE_INSET_MM);
    const style = [styles.outline, position, isUsed && styles.used];
    if (!onSelectFirstLabel) {
      return <View key={index} style={style} />;
    }
    return (
      <Pressable
        key={index}
        role="radio"
        aria-checked={isFirst}
        aria-label={`Start at label ${index + 1}${isUsed ? ', marked as used' : ''}`}
        onPress={() => onSelectFirstLabel(index)}
        style={({ pressed }) => [style, isFirst && styles.first, pressed && styles.pressed]}
      />
    );
  }

  return (
    <View
      accessible={!onSelectFirstLabel}
      role={onSelectFirstLabel ? 'radiogroup' : 'img'}
      aria-label={`${sheet.name}, ${labels.length} of ${labelsPerPage} labels filled`}
      style={[styles.page, pageSize]}
    >
      {labels.map(({ template, content }, index) => (
        <View key={index} style={getPosition(firstLabelIndex + index, 0)}>
          <LabelArtwork
            template={template}
            content={content}
            size={getLabelSize(sheet)}
            dpPerMm={dpPerMm}
          />
        </View>
      ))}
      {range(labelsPerPage).map(renderOutline)}
    </View>
  );
}

// The page is always white, so its outlines take the light theme's colours in both themes.
const { colors, shadows } = lightTheme;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.paper, borderRadius: 4, boxShadow: shadows.card },
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: 3 },
  used: {
    backgroundColor: colors.background,
    borderColor: colors.fieldBorder,
    borderStyle: 'dashed',
  },
  first: { zIndex: 1, borderWidth: 2, borderRadius: 5, borderColor: colors.primary },
  pressed: { backgroundColor: colors.primaryTint, opacity: 0.7 },
});
