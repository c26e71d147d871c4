import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { PAPER_SIZES, type LabelSheet } from '../../../constants/labelSheets';
import { accents, spacing } from '../../../constants/theme';
import { describePrinterOffset } from '../../../domain/labels/sheets';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePlatform } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { buildAlignmentPageHtml } from '../../../printing/alignmentPageHtml';
import { loadPrintFonts } from '../../../printing/printFonts';
import { usePrinterOffset } from '../hooks/usePrinterOffset';
import { OffsetField } from './OffsetField';

export function AlignmentRow({ sheet }: { sheet: LabelSheet }): ReactElement {
  const { files, pdf, printer, crashReporter } = usePlatform();
  const toast = useToast();
  const dialog = useDisclosure();
  const [offset, setOffset] = usePrinterOffset();
  const [isPrinting, setIsPrinting] = useState(false);
  const summary =
    offset.xMm !== 0 || offset.yMm !== 0
      ? describePrinterOffset(offset)
      : 'Print a test page first';

  const printTestPage = async (): Promise<void> => {
    const paper = PAPER_SIZES[sheet.paperSize];
    try {
      const file = await pdf.generatePdf({
        html: buildAlignmentPageHtml({ sheet, offset, fonts: await loadPrintFonts(files) }),
        fileName: 'Printer alignment.pdf',
        pageWidthMm: paper.widthMm,
        pageHeightMm: paper.heightMm,
      });
      await printer.printPdf(file, { isLandscape: false });
      dialog.open();
    } catch (error) {
      crashReporter.recordError(error, 'printAlignmentPage');
      toast.showError("The test page couldn't be printed. Try again.");
    }
    setIsPrinting(false);
  };
  // iOS presents its print dialog only after the bottom sheet has closed.
  const requestTestPage = (): void => {
    setIsPrinting(true);
    dialog.close();
  };

  return (
    <>
      <ListRow
        leading={<IconTile icon="locate" accent={accents.warning} />}
        title="Printer alignment"
        subtitle={isPrinting ? 'Making the test page…' : summary}
        onPress={isPrinting ? undefined : dialog.open}
      />
      <BottomSheet
        title="Printer alignment"
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        onClosed={isPrinting ? printTestPage : undefined}
        footer={<Button label="Done" onPress={dialog.close} />}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText color="textMuted">
            Print the test page on plain paper at actual size. Hold it against your {sheet.name}{' '}
            sheet, and follow the steps on it.
          </AppText>
          <Button
            variant="tinted"
            icon="print-outline"
            label="Print test page"
            onPress={requestTestPage}
          />
          <FieldRow>
            <OffsetField
              label="Across"
              directions={['left', 'right']}
              valueMm={offset.xMm}
              onChange={xMm => setOffset({ ...offset, xMm })}
            />
            <OffsetField
              label="Down"
              directions={['up', 'down']}
              valueMm={offset.yMm}
              onChange={yMm => setOffset({ ...offset, yMm })}
            />
          </FieldRow>
          <AppText variant="small" color="textMuted">
            Plus moves the print right and down. This device remembers it for every label sheet.
          </AppText>
        </ScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
