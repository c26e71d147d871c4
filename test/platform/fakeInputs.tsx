import { TextInput, View } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import type { RichTextEditorProps } from '../../src/platform/RichTextEditor';

const PICKER_TEST_ID = 'date-time-picker';

export function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View testID={PICKER_TEST_ID} accessibilityLabel={title} />;
}

/** Confirms `value` in the open date or time picker. */
export function confirmDateTime(value: Date): void {
  fireEvent(screen.getByTestId(PICKER_TEST_ID), 'confirm', value);
}

/** A text field whose text is the HTML. Find it by the editor's label. */
export function FakeRichTextEditor(props: RichTextEditorProps) {
  return (
    <TextInput
      multiline
      accessibilityLabel={props.label}
      defaultValue={props.initialHtml}
      placeholder={props.placeholder}
      onChangeText={props.onChangeHtml}
    />
  );
}
