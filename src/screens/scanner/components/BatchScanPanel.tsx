import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { radii, sizes, spacing } from '../../../constants/theme';
import { formatCount, joinDetails } from '../../../domain/text';
import { useRecord } from '../../../hooks/useRecord';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { BatchScan } from '../useBatchScan';
import { BatchScanRow } from './BatchScanRow';
import { BatchScanSettingsForm } from './BatchScanSettingsForm';

/** Shows the shelf's settings until the first scan, and the scanned books after it. */
export function BatchScanPanel({ batch }: { batch: BatchScan }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const classGroup = useRecord('classes', batch.settings.classId);
  const subject = useRecord('subjects', batch.settings.subjectId);
  const hasEntries = batch.entries.length > 0;
  const addedEntries = batch.entries.filter(({ outcome }) => outcome !== 'skipped');

  const makeTags = (): void => {
    const bookIds = uniq(addedEntries.map(({ bookId }) => bookId).reverse());
    navigation.dispatch(StackActions.replace('Templates', { bookIds }));
  };

  return (
    <View style={[styles.panel, hasEntries && styles.tall, { paddingBottom: bottom + spacing.md }]}>
      <View style={styles.header}>
        <AppText variant="section" role="heading" aria-live="polite" style={styles.content}>
          {hasEntries ? `${formatCount(addedEntries.length, 'book')} added` : 'This shelf is for'}
        </AppText>
        {hasEntries && (
          <Chip
            role="button"
            label={joinDetails([classGroup?.name, subject?.name]) || 'Options'}
            accessibilityLabel="Shelf options"
            isSelected={areSettingsOpen}
            onPress={() => setAreSettingsOpen(!areSettingsOpen)}
          />
        )}
      </View>
      {areSettingsOpen || !hasEntries ? (
        <BatchScanSettingsForm batch={batch} />
      ) : (
        <View style={styles.content}>
          <FlashList
            data={batch.entries}
            keyExtractor={entry => String(entry.key)}
            renderItem={({ item }) => <BatchScanRow entry={item} onUndo={batch.undoEntry} />}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      )}
      {addedEntries.length > 0 && <Button label="Finish and make tags" onPress={makeTags} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '50%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tall: { height: '46%' },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { flex: 1 },
}));
