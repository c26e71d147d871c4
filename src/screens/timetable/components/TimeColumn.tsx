import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../../components/common/AppText';
import type { TimeOfDay } from '../../../domain/calendar';
import type { TimeAxis } from '../../../domain/timetable/gridLayout';

interface TimeColumnProps {
  axis: TimeAxis;
  width: number;
  currentStart: TimeOfDay | undefined;
}

/** Hidden from screen readers, because each cell's label states its time. */
export function TimeColumn({ axis, width, currentStart }: TimeColumnProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height: axis.height }}>
      {axis.startTimes.map(time => (
        <AppText
          key={time}
          variant="caption"
          color={time === currentStart ? 'primary' : 'text'}
          style={[styles.time, { top: axis.getOffset(time) }]}
        >
          {time}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { position: 'absolute', left: spacing.xs, marginTop: 9, fontVariant: ['tabular-nums'] },
});
