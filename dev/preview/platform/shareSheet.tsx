import type { ShareSheet } from '../../../src/platform/ShareSheet';
import { showSystemDialog } from '../components/showSystemDialog';

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = file.name;
    link.click();
  },
  async shareText(text) {
    const action = await showSystemDialog(
      'System share sheet',
      <>
        <p>{text}</p>
        <button value="copy">Copy</button>
        <button>Close</button>
      </>,
    );
    if (action === 'copy') {
      await navigator.clipboard.writeText(text);
    }
  },
};
