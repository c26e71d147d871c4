import type { Printer } from '../../../src/platform/Printer';
import { showSystemDialog } from '../components/showSystemDialog';

export const printer: Printer = {
  async printPdf(file, { isLandscape }) {
    const outcome = await showSystemDialog(
      'System print dialog',
      <>
        <p>
          <a href={file.uri} download={file.name}>
            {file.name}
          </a>{' '}
          ({isLandscape ? 'landscape' : 'portrait'})
        </p>
        <button value="printed">Print</button>
        <button value="cancelled">Cancel</button>
        <button value="unknown">Close without result</button>
      </>,
    );
    return outcome === 'printed' || outcome === 'unknown' ? outcome : 'cancelled';
  },
};
