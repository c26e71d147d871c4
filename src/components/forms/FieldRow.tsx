import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

interface FieldRowProps {
  /** The relative width of each field; equal by default. */
  weights?: readonly number[];
  children: ReactNode;
}

/** Fields side by side. */
export function FieldRow({ weights = [], children }: FieldRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field, index) => (
          <View key={field.key} style={{ flex: weights[index] ?? 1 }}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
