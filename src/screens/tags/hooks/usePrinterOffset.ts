import { z } from 'zod';
import { NO_PRINTER_OFFSET, type PrinterOffset } from '../../../domain/labels/sheets';
import { useLocalValue } from '../../../hooks/useLocalValue';

const printerOffsetSchema = z.object({ xMm: z.number(), yMm: z.number() });

/** The printer's offset, remembered on this device. */
export function usePrinterOffset(): [PrinterOffset, (offset: PrinterOffset) => void] {
  const [offset = NO_PRINTER_OFFSET, setOffset] = useLocalValue(
    'printerOffset',
    printerOffsetSchema,
  );
  return [offset, setOffset];
}
