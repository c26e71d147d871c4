import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { SheetPreview } from '../../../components/labels/SheetPreview';
import { PAPER_SIZES, type LabelSheet } from '../../../constants/labelSheets';
import { sizes } from '../../../constants/theme';
import type { LabelPage } from '../../../domain/labels/pagination';
import type { Label } from '../../../domain/labels/types';
import { joinDetails } from '../../../domain/text';
import { useContentWidth } from '../hooks/useContentWidth';
import { PreviewStage } from './PreviewStage';

/** Leaves the settings below the page in view. */
const MAX_WINDOW_HEIGHT_SHARE = 0.4;

interface JobPreviewProps {
  sheet: LabelSheet;
  pages: readonly LabelPage<Label>[];
  onSelectFirstLabel(index: number): void;
}

export function JobPreview({ sheet, pages, onSelectFirstLabel }: JobPreviewProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const paper = PAPER_SIZES[sheet.paperSize];
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const width = Math.min(
    useContentWidth() - 2 * sizes.touchTarget,
    (maxHeight * paper.widthMm) / paper.heightMm,
  );
  const hasSeveralPages = pages.length > 1;
  const canSelectFirstLabel = pageIndex === 0 && !sheet.hasCutLines;

  return (
    <PreviewStage>
      <View style={styles.pager}>
        {hasSeveralPages && (
          <IconButton
            icon="chevron-back"
            label="Previous sheet"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedIndex(pageIndex - 1)}
          />
        )}
        {page && (
          <SheetPreview
            sheet={sheet}
            page={page}
            width={width}
            onSelectFirstLabel={canSelectFirstLabel ? onSelectFirstLabel : undefined}
          />
        )}
        {hasSeveralPages && (
          <IconButton
            icon="chevron-forward"
            label="Next sheet"
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => setRequestedIndex(pageIndex + 1)}
          />
        )}
      </View>
      <AppText variant="caption" color="textMuted" isCentered aria-live="polite">
        {joinDetails([
          `Sheet ${pageIndex + 1} of ${pages.length}`,
          canSelectFirstLabel && 'Tap the first unused label',
        ])}
      </AppText>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
});
