import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { Illustration } from '../../../../components/states/Illustration';
import { accents, spacing } from '../../../../constants/theme';
import { formatCount } from '../../../../domain/text';
import type { ImportReport } from '../../../../types/catalogue';
import { describeNewGroups } from '../importMessages';
import { ImportCounts } from './ImportCounts';
import { RowErrorSection } from './RowErrorSection';

const VISIBLE_ERROR_COUNT = 20;

export function ImportResult({ report }: { report: ImportReport }): ReactElement {
  const newGroups = describeNewGroups(report);
  return (
    <ScrollContent>
      <View style={styles.summary}>
        <Illustration icon="checkmark-circle" accent={accents.success} />
        <AppText variant="title" role="heading" aria-live="polite" isCentered>
          {report.addedCount > 0
            ? `${formatCount(report.addedCount, 'book')} added`
            : 'These books are in your library'}
        </AppText>
        {report.skippedCount > 0 && (
          <AppText color="textMuted" isCentered>
            To add a skipped row, fix it in your file and import the file again.
          </AppText>
        )}
      </View>
      <ImportCounts report={report} />
      {newGroups !== '' && <Notice message={`Also created ${newGroups}.`} />}
      <RowErrorSection report={report} visibleCount={VISIBLE_ERROR_COUNT} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
