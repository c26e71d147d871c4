import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Footer } from '../../../components/layout/Footer';
import { sizes, spacing } from '../../../constants/theme';
import { formatCount } from '../../../domain/text';
import type { PrintJobControls } from '../hooks/usePrintJob';

interface PrintFooterProps extends PrintJobControls {
  /** The size of the next job. Given only when other jobs follow it. */
  partialLabelCount?: number;
  isDisabled: boolean;
}

/** Shows progress in place of the buttons, because iOS cannot print from behind a modal. */
export function PrintFooter({
  progress,
  printJob,
  shareJob,
  cancelJob,
  partialLabelCount,
  isDisabled,
}: PrintFooterProps): ReactElement {
  if (!progress) {
    return (
      <Footer>
        <Button label="Share PDF" variant="secondary" isDisabled={isDisabled} onPress={shareJob} />
        <Button
          label={partialLabelCount ? `Print ${formatCount(partialLabelCount, 'label')}` : 'Print'}
          icon={partialLabelCount ? undefined : 'print-outline'}
          isDisabled={isDisabled}
          onPress={printJob}
        />
      </Footer>
    );
  }

  const { builtPageCount, pageCount } = progress;
  const status =
    builtPageCount < pageCount
      ? `Preparing sheet ${builtPageCount + 1} of ${pageCount}`
      : 'Making the PDF';
  return (
    <Footer>
      <Button label="Cancel" variant="secondary" onPress={cancelJob} />
      <View style={styles.progress}>
        <AppText variant="smallStrong">{status}…</AppText>
        {/* The PDF is one more step after the pages. */}
        <ProgressBar label={status} progress={builtPageCount / (pageCount + 1)} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center', gap: spacing.sm },
});
