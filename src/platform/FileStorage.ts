export interface LocalFile {
  /** Valid for this run of the app only: iOS moves the app's directory on an update. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Identifies a file that stays on the device across restarts. Safe to persist. */
export interface StoredFileReference {
  /** Unique per file; used as a directory name. */
  key: string;
  name: string;
  mimeType: string;
}

export interface FileStorage {
  /** Copies a temporary file into the app's private directory. */
  storeFile(source: LocalFile, key: string): Promise<LocalFile>;
  /** Resolves null when the file is not on this device. */
  findFile(reference: StoredFileReference): Promise<LocalFile | null>;
  /** Stores the response body. Rejects, and stores nothing, unless the status is 200. */
  downloadFile(
    reference: StoredFileReference,
    request: { url: string; headers: Record<string, string> },
  ): Promise<LocalFile>;
  deleteFile(key: string): Promise<void>;
  /** Deletes stored and temporary files. */
  deleteAllFiles(): Promise<void>;
  /** Builds a multipart body whose `file` part is `file`. */
  createFormData(file: LocalFile): Promise<FormData>;
  /** Reads a font from `src/assets/fonts` as Base64, for embedding in printed HTML. */
  readFontAsBase64(fontName: string): Promise<string>;
}
