import { version } from '../../../package.json';
import type { AppLifecycle } from '../../../src/platform/AppLifecycle';
import type { NetworkStatus } from '../../../src/platform/NetworkStatus';
import type { Platform } from '../../../src/platform/Platform';
import type { TokenStorage } from '../../../src/platform/TokenStorage';
import { BrowserDateTimePicker } from '../components/BrowserDateTimePicker';
import { BrowserRichTextEditor } from '../components/BrowserRichTextEditor';
import { camera } from './camera';
import { loadCodeDecoder } from './codeDecoder';
import { openDeviceDatabase } from './database';
import { documentPicker } from './documentPicker';
import { createFileStorage } from './fileStorage';
import { loadFonts } from './fonts';
import { openKeyValueStorage } from './keyValueStorage';
import { pdfGenerator } from './pdfGenerator';
import { printer } from './printer';
import { shareSheet } from './shareSheet';

const TOKEN_KEY = 'preview.sessionToken';

const appLifecycle: AppLifecycle = {
  // The preview has no splash screen.
  hideSplashScreen: () => undefined,
  subscribeToForeground(listener) {
    function handleVisibilityChange(): void {
      if (document.visibilityState === 'visible') {
        listener();
      }
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};

const network: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export async function createBrowserPlatform(): Promise<Platform> {
  const [database] = await Promise.all([openDeviceDatabase(), loadFonts(), loadCodeDecoder()]);
  const storage = await openKeyValueStorage(database);
  return {
    appLifecycle,
    appVersion: version,
    camera,
    crashReporter: { recordError: (error, source) => console.error(`[${source}]`, error) },
    DateTimePicker: BrowserDateTimePicker,
    documentPicker,
    files: createFileStorage(database),
    // Browsers on computers have no haptic engine.
    haptics: { trigger: () => undefined },
    network,
    openStorage: async () => storage,
    pdf: pdfGenerator,
    printer,
    RichTextEditor: BrowserRichTextEditor,
    shareSheet,
    tokenStorage,
  };
}
