import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

/** The scrolling body of a form inside a bottom sheet. */
export function SheetForm({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a field's focus ring from being clipped.
  form: { gap: spacing.md, padding: 1 },
});
