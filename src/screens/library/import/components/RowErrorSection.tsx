import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { BottomSheet } from '../../../../components/overlays/BottomSheet';
import { accents, spacing } from '../../../../constants/theme';
import { formatCount, formatNumber } from '../../../../domain/text';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import type { ImportReport, ImportRowError } from '../../../../types/catalogue';
import { describeRowError, describeRowLocation } from '../importMessages';

function getErrorKey({ rowNumber, code }: ImportRowError): string {
  return `${rowNumber}:${code}`;
}

function RowErrorItem({ error }: { error: ImportRowError }): ReactElement {
  return (
    <View accessible style={styles.item}>
      <View style={styles.heading}>
        <AppText variant="smallStrong" style={styles.location}>
          {describeRowLocation(error)}
        </AppText>
        <Badge
          label={error.isSkipped ? 'Skipped' : 'Check'}
          accent={error.isSkipped ? accents.danger : accents.warning}
        />
      </View>
      {error.title !== '' && <AppText numberOfLines={1}>{error.title}</AppText>}
      <AppText variant="small" color="textMuted">
        {describeRowError(error)}
      </AppText>
    </View>
  );
}

interface RowErrorSectionProps {
  report: ImportReport;
  /** Further errors are listed in a sheet. */
  visibleCount: number;
}

export function RowErrorSection({
  report: { rowErrors, rowErrorCount },
  visibleCount,
}: RowErrorSectionProps): ReactElement | null {
  const sheet = useDisclosure();
  if (rowErrors.length === 0) {
    return null;
  }
  const title = formatCount(rowErrorCount, 'problem');
  const isCapped = rowErrorCount > rowErrors.length;

  return (
    <>
      <SectionHeader
        title={title}
        action={
          rowErrors.length > visibleCount ? { label: 'See all', onPress: sheet.open } : undefined
        }
      />
      <RowGroup>
        {rowErrors.slice(0, visibleCount).map(error => (
          <RowErrorItem key={getErrorKey(error)} error={error} />
        ))}
      </RowGroup>
      <BottomSheet
        isTall
        title={isCapped ? `First ${formatNumber(rowErrors.length)} of ${title}` : title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <FlashList
          data={rowErrors}
          keyExtractor={getErrorKey}
          renderItem={({ item }) => <RowErrorItem error={item} />}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  location: { flex: 1 },
});
