import type { DocumentPicker } from '../../../src/platform/DocumentPicker';
import { createLocalFile } from './localFiles';

export const documentPicker: DocumentPicker = {
  async pickFile(kind) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kind === 'image' ? 'image/*' : '';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? createLocalFile(file, file.name, file.type || 'application/octet-stream') : null;
  },
};
