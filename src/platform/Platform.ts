import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePicker } from './DateTimePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkStatus } from './NetworkStatus';
import type { PdfGenerator } from './PdfGenerator';
import type { Printer } from './Printer';
import type { RichTextEditor } from './RichTextEditor';
import type { ShareSheet } from './ShareSheet';
import type { TokenStorage } from './TokenStorage';

/** Every device capability that the app uses. An entry point builds it and passes it to <App>. */
export interface Platform {
  appLifecycle: AppLifecycle;
  appVersion: string;
  camera: Camera;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  files: FileStorage;
  haptics: Haptics;
  network: NetworkStatus;
  /** Asynchronous because the encryption key is read from the keychain. */
  openStorage(): Promise<KeyValueStorage>;
  pdf: PdfGenerator;
  printer: Printer;
  RichTextEditor: RichTextEditor;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
}
