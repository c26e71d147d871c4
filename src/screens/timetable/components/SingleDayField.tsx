import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/forms/Field';
import { spacing } from '../../../constants/theme';
import { formatWeekDay } from '../../../domain/calendar';

interface SingleDayFieldProps {
  label: string;
  weekDays: readonly number[];
  value: number | undefined;
  onChange(weekDay: number): void;
}

/** Chooses exactly one day. */
export function SingleDayField({
  label,
  weekDays,
  value,
  onChange,
}: SingleDayFieldProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.days}>
        {weekDays.map(weekDay => (
          <Chip
            key={weekDay}
            label={formatWeekDay(weekDay, 'short')}
            accessibilityLabel={`${label}: ${formatWeekDay(weekDay, 'long')}`}
            isSelected={weekDay === value}
            onPress={() => onChange(weekDay)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
});
