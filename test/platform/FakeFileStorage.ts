import { randomUUID } from 'node:crypto';
import type { FileStorage, LocalFile, StoredFileReference } from '../../src/platform/FileStorage';

export class FakeFileStorage implements FileStorage {
  /** The files that survive a restart, by key. */
  readonly storedFiles = new Map<string, LocalFile>();
  private readonly contentsByUri = new Map<string, Buffer>();

  /** Creates a temporary file, such as one for the document picker to return. */
  createFile(name: string, mimeType: string, content: string | Uint8Array): LocalFile {
    const uri = `file:///${randomUUID()}/${encodeURIComponent(name)}`;
    const bytes = Buffer.from(content);
    this.contentsByUri.set(uri, bytes);
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  readFile({ uri }: LocalFile): Buffer {
    const content = this.contentsByUri.get(uri);
    if (!content) {
      throw new Error(`uri must name an existing file, got ${uri}`);
    }
    return content;
  }

  async storeFile(source: LocalFile, key: string): Promise<LocalFile> {
    return this.writeFile({ ...source, key }, this.readFile(source));
  }

  async findFile({ key }: StoredFileReference): Promise<LocalFile | null> {
    return this.storedFiles.get(key) ?? null;
  }

  async downloadFile(
    reference: StoredFileReference,
    { url, headers }: { url: string; headers: Record<string, string> },
  ): Promise<LocalFile> {
    const response = await fetch(url, { headers });
    const content = new Uint8Array(await response.arrayBuffer());
    if (response.status !== 200) {
      throw new Error(`The download of ${url} must have status 200, got ${response.status}`);
    }
    return this.writeFile(reference, content);
  }

  async deleteFile(key: string): Promise<void> {
    this.contentsByUri.delete(this.storedFiles.get(key)?.uri ?? '');
    this.storedFiles.delete(key);
  }

  async deleteAllFiles(): Promise<void> {
    this.contentsByUri.clear();
    this.storedFiles.clear();
  }

  async createFormData(file: LocalFile): Promise<FormData> {
    const formData = new FormData();
    const blob = new Blob([new Uint8Array(this.readFile(file))], { type: file.mimeType });
    formData.append('file', blob, file.name);
    return formData;
  }

  async readFontAsBase64(fontName: string): Promise<string> {
    return Buffer.from(fontName).toString('base64');
  }

  private writeFile({ key, name, mimeType }: StoredFileReference, content: Uint8Array): LocalFile {
    const file = this.createFile(name, mimeType, content);
    this.storedFiles.set(key, file);
    return file;
  }
}
