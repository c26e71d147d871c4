import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatWeekDay, WEEK_DAYS } from '../../domain/calendar';
import { Chip } from '../common/Chip';
import { Field, type FieldProps } from './Field';

interface WeekDaysFieldProps extends FieldProps {
  value: readonly number[];
  onChange(weekDays: number[]): void;
  /** The days on offer; all seven by default. */
  weekDays?: readonly number[];
}

export function WeekDaysField({
  value,
  onChange,
  weekDays = WEEK_DAYS,
  ...field
}: WeekDaysFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View style={styles.days}>
        {weekDays.map(weekDay => (
          <Chip
            key={weekDay}
            role="checkbox"
            label={formatWeekDay(weekDay, 'short')}
            accessibilityLabel={formatWeekDay(weekDay, 'long')}
            isSelected={value.includes(weekDay)}
            onPress={() => onChange(xor(value, [weekDay]).sort())}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
});
