import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, spacing } from '../../../constants/theme';
import type { GridMetrics } from '../../../domain/timetable/gridLayout';

export const CELL_GAP = spacing.xs;
export const GRID_INSET = spacing.sm;

const TIME_COLUMN_WIDTH = 44;
const COMFORTABLE_COLUMN_WIDTH = 96;
/** The visible part of the next column, which shows that the grid scrolls. */
const OVERFLOW_FRACTION = 0.25;

interface GridSizes extends GridMetrics {
  timeColumnWidth: number;
  columnWidth: number;
  visibleColumnCount: number;
}

/** Fits at least `minVisibleCount` columns across the window, and grows rows with the system's text size. */
export function useGridMetrics(columnCount: number, minVisibleCount: number): GridSizes {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const scale = Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  const timeColumnWidth = TIME_COLUMN_WIDTH * scale;
  const availableWidth = width - left - right - GRID_INSET * 2 - timeColumnWidth;
  const capacity = Math.max(minVisibleCount, Math.floor(availableWidth / COMFORTABLE_COLUMN_WIDTH));
  const visibleColumnCount = Math.min(columnCount, capacity);
  return {
    periodHeight: 68 * scale,
    breakHeight: 34 * scale,
    labelHeight: 20 * scale,
    timeColumnWidth,
    columnWidth:
      availableWidth / (columnCount > capacity ? capacity + OVERFLOW_FRACTION : columnCount),
    visibleColumnCount,
  };
}
