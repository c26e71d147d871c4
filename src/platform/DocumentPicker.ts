import type { LocalFile } from './FileStorage';

export interface DocumentPicker {
  /** Resolves with a readable copy of the chosen file, or null when the user cancels. */
  pickFile(kind: 'document' | 'image'): Promise<LocalFile | null>;
}
