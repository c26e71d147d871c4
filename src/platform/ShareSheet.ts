import type { LocalFile } from './FileStorage';

/** Each call resolves when the sheet closes, whether or not the user shared. */
export interface ShareSheet {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
