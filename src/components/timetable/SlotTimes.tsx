import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimeRange } from '../../domain/timetable/types';
import { AppText } from '../common/AppText';

interface SlotTimesProps {
  slot: TimeRange;
  isCurrent: boolean;
}

/** The leading column of a row in a day's list. */
export function SlotTimes({ slot, isCurrent }: SlotTimesProps): ReactElement {
  return (
    <View style={styles.times}>
      <AppText variant="smallStrong" color={isCurrent ? 'primary' : 'text'} style={styles.time}>
        {isCurrent ? 'Now' : slot.start}
      </AppText>
      <AppText variant="small" color="textMuted" style={styles.time}>
        {slot.end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 40 },
  time: { fontVariant: ['tabular-nums'] },
});
