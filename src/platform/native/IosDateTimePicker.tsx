import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, lightTheme, radii, sizes, spacing, typography } from '../../constants/theme';
import type { DateTimePickerProps } from '../DateTimePicker';

/** iOS has only an inline picker, so this adds a sheet with Cancel and Done. */
export function IosDateTimePicker({
  mode,
  title,
  initialValue,
  isDark,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const insets = useSafeAreaInsets();
  const { colors } = isDark ? darkTheme : lightTheme;
  const sheetStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        onPress={onCancel}
      />
      <View style={[styles.sheet, sheetStyle]} onAccessibilityEscape={onCancel}>
        <View style={styles.header}>
          <Button title="Cancel" color={colors.primary} onPress={onCancel} />
          <Text accessibilityRole="header" style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <Button title="Done" color={colors.primary} onPress={() => onConfirm(value)} />
        </View>
        <SystemDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { ...typography.section, flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
