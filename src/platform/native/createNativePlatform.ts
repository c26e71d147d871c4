import { Platform as ReactNativePlatform } from 'react-native';
import { getVersion } from 'react-native-device-info';

import type { Platform } from '../Platform';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { createCrashReporter } from './createCrashReporter';
import { createNetworkStatus } from './createNetworkStatus';
import { createPdfGenerator } from './createPdfGenerator';
import { createTokenStorage } from './createTokenStorage';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { initializeInstallation } from './initializeInstallation';
import { IosDateTimePicker } from './IosDateTimePicker';
import { memoizeUntilRejected } from './memoizeUntilRejected';
import { openEncryptedStorage } from './openEncryptedStorage';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { TenTapEditor } from './TenTapEditor';

export function createNativePlatform(): Platform {
  const waitForInstallation = memoizeUntilRejected(initializeInstallation);
  return {
    appLifecycle,
    appVersion: getVersion(),
    camera,
    crashReporter: createCrashReporter(),
    DateTimePicker: ReactNativePlatform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    documentPicker,
    files: fileStorage,
    haptics,
    network: createNetworkStatus(),
    // Concurrent first calls would each create an encryption key.
    openStorage: memoizeUntilRejected(() => waitForInstallation().then(openEncryptedStorage)),
    pdf: createPdfGenerator(),
    printer,
    RichTextEditor: TenTapEditor,
    shareSheet,
    tokenStorage: createTokenStorage(waitForInstallation),
  };
}
