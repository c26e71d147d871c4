import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/forms/TextField';
import { IsbnScannerModal } from '../../../components/scanner/IsbnScannerModal';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTheme } from '../../../hooks/useTheme';
import type { BookFormState } from '../hooks/useBookForm';
import type { LookupStatus } from '../hooks/useIsbnLookup';

const LOOKUP_HINTS: Record<LookupStatus, string> = {
  idle: "Scan or type it, and we'll look up the title and author.",
  loading: 'Looking up this book…',
  found: 'Found it. Check the details below.',
  notFound: "We couldn't find this ISBN. Type the details below.",
  failed: "The lookup isn't available just now. Type the details below.",
  offline: "You're offline, so type the details below.",
};

// A number pad has no X, which ends one ISBN-10 in eleven. These layouts show digits first.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface IsbnFieldProps {
  state: BookFormState;
  onScan(code: string): void;
}

export function IsbnField({ state, onScan }: IsbnFieldProps): ReactElement {
  const { form, duplicate, lookupStatus } = state;
  const { colors } = useTheme();
  const scanner = useDisclosure();
  const { field, fieldState } = useController({ control: form.control, name: 'isbn' });

  // An error appears when the field is left, and goes as soon as the ISBN is corrected.
  const changeText = (text: string): void =>
    form.setValue('isbn', text, { shouldDirty: true, shouldValidate: fieldState.invalid });

  return (
    <>
      <TextField
        ref={field.ref}
        label="ISBN"
        value={field.value}
        error={fieldState.error?.message}
        hint={duplicate ? undefined : LOOKUP_HINTS[lookupStatus]}
        onChangeText={changeText}
        onBlur={() => form.trigger('isbn')}
        onSubmitEditing={() => form.setFocus('title')}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="next"
        submitBehavior="submit"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="barcode-outline"
            label="Scan the barcode"
            color={colors.primary}
            onPress={scanner.open}
          />
        }
      />
      <IsbnScannerModal isOpen={scanner.isOpen} onClose={scanner.close} onScan={onScan} />
    </>
  );
}
