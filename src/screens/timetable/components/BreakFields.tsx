import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { TimeField } from '../../../components/forms/DateTimeFields';
import { TextField } from '../../../components/forms/TextField';
import { spacing } from '../../../constants/theme';
import type { SlotSettingsInput } from '../../../domain/timetable/slotSettingsSchema';
import { useTheme } from '../../../hooks/useTheme';

type BreakInput = SlotSettingsInput['breaks'][number];

interface BreakFieldsProps {
  breaks: BreakInput[];
  /** Messages by field path, such as `breaks.0.start`. */
  errors: Record<string, string>;
  onChange(breaks: BreakInput[]): void;
  onAdd(): void;
}

export function BreakFields({ breaks, errors, onChange, onAdd }: BreakFieldsProps): ReactElement {
  const { colors } = useTheme();
  const changeBreak = (index: number, changes: Partial<BreakInput>): void =>
    onChange(
      breaks.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item)),
    );

  return (
    <>
      {breaks.map(({ start, durationMin }, index) => (
        <View key={index} style={styles.row}>
          <TimeField
            label={`Break ${index + 1} starts`}
            value={start}
            error={errors[`breaks.${index}.start`]}
            onChange={value => changeBreak(index, { start: value })}
            style={styles.start}
          />
          <TextField
            label="Minutes"
            aria-label={`Break ${index + 1} minutes`}
            value={durationMin}
            error={errors[`breaks.${index}.durationMin`]}
            onChangeText={value => changeBreak(index, { durationMin: value })}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={3}
            style={styles.duration}
          />
          <View style={styles.remove}>
            <IconButton
              icon="trash-outline"
              size={20}
              color={colors.textMuted}
              label={`Remove break ${index + 1}`}
              onPress={() => onChange(breaks.filter((_item, itemIndex) => itemIndex !== index))}
            />
          </View>
        </View>
      ))}
      <Button isCompact variant="tinted" icon="add" label="Add a break" onPress={onAdd} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  start: { flex: 5 },
  duration: { flex: 3 },
  // Sits beside the boxes, below their labels.
  remove: { marginTop: spacing.xxl + 2, marginHorizontal: -spacing.sm },
});
