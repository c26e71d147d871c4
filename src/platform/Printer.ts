import type { LocalFile } from './FileStorage';

/** Android's print dialog reports neither success nor cancellation, so it yields `unknown`. */
export type PrintOutcome = 'printed' | 'cancelled' | 'unknown';

export interface Printer {
  printPdf(file: LocalFile, options: { isLandscape: boolean }): Promise<PrintOutcome>;
}
