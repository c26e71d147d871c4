import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, spacing, typography } from '../../../constants/theme';
import type { GridMetrics } from '../../../domain/timetable/gridLayout';

export const CELL_GAP = spacing.xs;
export const CELL_PADDING = 2;
export const GRID_INSET = spacing.sm;

const TIME_COLUMN_WIDTH = 44;
const COMFORTABLE_COLUMN_WIDTH = 96;
/** The visible part of the next column, which shows that the grid scrolls. */
const OVERFLOW_FRACTION = 0.25;

interface GridSizes extends GridMetrics {
  timeColumnWidth: number;
  columnWidth: number;
  /** The width of a cell's text, in multiples of its font size. */
  lineWidthEm: number;
  visibleColumnCount: number;
}

/** Fits at least `minVisibleCount` columns across the window, or fewer and larger ones for large text. */
export function useGridMetrics(columnCount: number, minVisibleCount: number): GridSizes {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const scale = Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  const timeColumnWidth = TIME_COLUMN_WIDTH * scale;
  const availableWidth = width - left - right - GRID_INSET * 2 - timeColumnWidth;
  const capacity = Math.max(
    Math.ceil(minVisibleCount / scale),
    Math.floor(availableWidth / (COMFORTABLE_COLUMN_WIDTH * scale)),
  );
  const visibleColumnCount = Math.min(columnCount, capacity);
  const columnWidth =
    availableWidth / (columnCount > capacity ? capacity + OVERFLOW_FRACTION : columnCount);
  const lineWidth = columnWidth - CELL_GAP - CELL_PADDING * 2;
  return {
    periodHeight: 68 * scale,
    breakHeight: 34 * scale,
    labelHeight: 20 * scale,
    timeColumnWidth,
    columnWidth,
    lineWidthEm: lineWidth / (typography.caption.fontSize * scale),
    visibleColumnCount,
  };
}
