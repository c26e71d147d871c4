import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { spacing } from '../../../constants/theme';
import type { ScanProblem } from '../../../domain/scanning/parseScannedCode';
import { SCAN_PROBLEM_MESSAGES } from '../../../domain/scanning/scanProblems';

const MAX_CODE_LENGTH = 40;

interface ManualCodeFormProps {
  submitLabel: string;
  findProblem(value: string): ScanProblem | null;
  onSubmit(value: string): void;
  autoFocus: boolean;
}

export function ManualCodeForm({
  submitLabel,
  findProblem,
  onSubmit,
  autoFocus,
}: ManualCodeFormProps): ReactElement {
  const [value, setValue] = useState('');
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  const submitCode = (): void => {
    const foundProblem = findProblem(value);
    setProblem(foundProblem);
    if (!foundProblem) {
      onSubmit(value);
      setValue('');
    }
  };

  return (
    <View style={styles.form}>
      <TextField
        label="ISBN or tag code"
        icon="barcode-outline"
        placeholder="10 or 13 digits"
        value={value}
        onChangeText={text => {
          setValue(text);
          setProblem(null);
        }}
        error={problem ? SCAN_PROBLEM_MESSAGES[problem] : undefined}
        maxLength={MAX_CODE_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        // Keeping the focus lets a handheld scanner, which types and presses Enter, go on.
        submitBehavior="submit"
        onSubmitEditing={submitCode}
      />
      <Button label={submitLabel} isDisabled={value.trim() === ''} onPress={submitCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
