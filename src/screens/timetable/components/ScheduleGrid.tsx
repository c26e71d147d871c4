import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { spacing } from '../../../constants/theme';
import { buildTimeAxis, listSharedBreaks } from '../../../domain/timetable/gridLayout';
import { hasSameTimes } from '../../../domain/timetable/slots';
import { useContentPadding } from '../../../hooks/useContentPadding';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { TimeSlot } from '../../../types/records';
import { BreakBand } from './BreakBand';
import { TimeColumn } from './TimeColumn';
import { CELL_GAP, GRID_INSET, useGridMetrics } from './useGridMetrics';

export interface GridColumn {
  key: string;
  heading: ReactElement;
  slots: TimeSlot[];
  /** `lineWidthEm` is the width of the cell's text, in multiples of its font size. */
  renderPeriod(slot: TimeSlot, lineWidthEm: number): ReactElement;
}

interface ScheduleGridProps {
  /** Must not be empty. */
  columns: GridColumn[];
  /** The slot in progress, whose time is highlighted. */
  currentSlot?: TimeSlot;
  /** The column that is scrolled into view at first. */
  initialColumnIndex?: number;
  /** Five by default, so that a phone shows Monday to Friday at once. */
  minVisibleColumnCount?: number;
}

/** Columns of slots that scroll both ways beneath fixed headings and beside fixed times. */
export function ScheduleGrid({
  columns,
  currentSlot,
  initialColumnIndex = 0,
  minVisibleColumnCount = 5,
}: ScheduleGridProps): ReactElement {
  const metrics = useGridMetrics(columns.length, minVisibleColumnCount);
  const { columnWidth, timeColumnWidth, visibleColumnCount } = metrics;
  const { paddingBottom } = useContentPadding({});
  const axis = buildTimeAxis(uniq(columns.flatMap(column => column.slots)), metrics);
  const sharedBreaks = listSharedBreaks(columns.map(column => column.slots));

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const headingsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const getSlotFrame = ({ start, end }: TimeSlot): ViewStyle => ({
    top: axis.getOffset(start),
    height: axis.getOffset(end) - axis.getOffset(start),
  });
  const renderColumn = ({ item: column }: { item: GridColumn }): ReactElement => (
    <View style={{ width: columnWidth, height: axis.height }}>
      {column.slots
        .filter(slot => !sharedBreaks.some(shared => hasSameTimes(shared, slot)))
        .map(slot => (
          <View key={slot.id} style={[styles.slot, getSlotFrame(slot)]}>
            {slot.kind === 'period' ? (
              column.renderPeriod(slot, metrics.lineWidthEm)
            ) : (
              <BreakBand slot={slot} isNarrow />
            )}
          </View>
        ))}
    </View>
  );

  return (
    <View style={styles.grid}>
      <View style={[styles.headingsFrame, { marginLeft: timeColumnWidth }]}>
        <Animated.View style={[styles.row, headingsStyle]}>
          {columns.map(({ key, heading }) => (
            <View key={key} style={[styles.heading, { width: columnWidth }]}>
              {heading}
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        refreshControl={useRefreshControl()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, { paddingBottom }]}
      >
        <TimeColumn axis={axis} width={timeColumnWidth} currentStart={currentSlot?.start} />
        <View style={styles.columns}>
          <Animated.FlatList
            horizontal
            data={columns}
            renderItem={renderColumn}
            getItemLayout={(_data, index) => ({
              index,
              length: columnWidth,
              offset: columnWidth * index,
            })}
            initialScrollIndex={Math.max(0, initialColumnIndex - visibleColumnCount + 1)}
            initialNumToRender={visibleColumnCount + 2}
            windowSize={3}
            onScroll={handleScroll}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          />
          {sharedBreaks.map(slot => (
            <View key={slot.id} style={[styles.slot, styles.band, getSlotFrame(slot)]}>
              <BreakBand slot={slot} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: GRID_INSET },
  row: { flexDirection: 'row' },
  headingsFrame: { flexDirection: 'row', overflow: 'hidden', paddingBottom: spacing.xs },
  heading: { paddingHorizontal: CELL_GAP / 2 },
  columns: { flex: 1 },
  slot: { position: 'absolute', left: 0, right: 0, padding: CELL_GAP / 2 },
  band: { pointerEvents: 'none' },
});
