import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '../../domain/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SearchField } from '../forms/SearchField';
import type { ModalControls } from './AppModal';
import { BottomSheet } from './BottomSheet';
import { OptionRow, type PickerOption } from './OptionRow';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** Lets the user type a name that is not in the list and add it. */
export interface OptionCreator {
  /** Singular, such as "class". */
  noun: string;
  maxLength: number;
  onCreate(name: string): void;
}

interface PickerSheetProps<T> extends ModalControls {
  title: string;
  options: readonly PickerOption<T>[];
  selectedValues: readonly T[];
  /** With `isMultiple` it toggles the value and the sheet stays open. */
  onSelect(value: T): void;
  isMultiple?: boolean;
  creator?: OptionCreator;
}

export function PickerSheet<T>({
  title,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  creator,
  ...controls
}: PickerSheetProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const isLong = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const terms = splitSearchTerms(query);
  const matches = options.filter(({ label }) =>
    matchesSearchTerms(normalizeSearchText(label), terms),
  );
  const newName = query.trim();
  const isNewName =
    newName !== '' && !options.some(({ label }) => label.toLowerCase() === newName.toLowerCase());

  const finishChoice = (): void => {
    if (!isMultiple) {
      controls.onClose();
    }
  };
  const createOption = (): void => {
    creator?.onCreate(newName);
    setQuery('');
    finishChoice();
  };
  const renderOption = ({ value, ...option }: PickerOption<T>): ReactElement => (
    <OptionRow
      key={String(value)}
      {...option}
      isMultiple={isMultiple}
      isSelected={selectedValues.includes(value)}
      onPress={() => {
        onSelect(value);
        finishChoice();
      }}
    />
  );

  return (
    <BottomSheet
      {...controls}
      title={title}
      isTall={isLong}
      footer={isMultiple && <Button label="Done" onPress={controls.onClose} />}
      onClosed={() => {
        setQuery('');
        controls.onClosed?.();
      }}
    >
      {(isLong || creator) && (
        <SearchField
          label={creator ? `Find or add a ${creator.noun}` : 'Search'}
          value={query}
          maxLength={creator?.maxLength}
          onChangeText={setQuery}
        />
      )}
      {creator && isNewName && (
        <Button variant="tinted" icon="add" label={`Add “${newName}”`} onPress={createOption} />
      )}
      {matches.length === 0 && !creator && (
        <AppText color="textMuted" isCentered style={styles.empty}>
          {newName ? `Nothing matches “${newName}”.` : 'There is nothing to choose yet.'}
        </AppText>
      )}
      {isLong ? (
        <FlashList
          data={matches}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">{matches.map(renderOption)}</ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xxl },
});
