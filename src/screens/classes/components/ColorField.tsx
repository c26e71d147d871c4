import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { Icon } from '../../../components/common/Icon';
import { Field } from '../../../components/forms/Field';
import { radii, sizes, spacing, subjectColors } from '../../../constants/theme';
import { getSubjectColorName } from '../../../domain/classes';
import { useTheme } from '../../../hooks/useTheme';

interface ColorFieldProps {
  value: string;
  onChange(color: string): void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {subjectColors.map(color => (
          <PressableScale
            key={color}
            role="radio"
            label={getSubjectColorName(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" size={24} color={colors.onAccent} />}
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
