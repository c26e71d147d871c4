import type { CrashReporter } from '../../src/platform/CrashReporter';
import type { DocumentPicker } from '../../src/platform/DocumentPicker';
import type { Haptics } from '../../src/platform/Haptics';
import type { PdfGenerator } from '../../src/platform/PdfGenerator';
import type { Printer } from '../../src/platform/Printer';
import type { ShareSheet } from '../../src/platform/ShareSheet';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeTokenStorage } from './FakeTokenStorage';

function createMock<F extends (...args: never[]) => unknown>(implementation: F) {
  return jest.fn(implementation) as unknown as jest.MockedFunction<F>;
}

/** The capabilities that need no React. Those that only report to the user are Jest mocks. */
export function createFakeServices() {
  const files = new FakeFileStorage();
  const storage = new FakeKeyValueStorage();
  return {
    appLifecycle: new FakeAppLifecycle(),
    appVersion: '1.0.0',
    crashReporter: { recordError: createMock<CrashReporter['recordError']>(() => undefined) },
    documentPicker: { pickFile: createMock<DocumentPicker['pickFile']>(async () => null) },
    files,
    haptics: { trigger: createMock<Haptics['trigger']>(() => undefined) },
    network: new FakeNetworkStatus(),
    openStorage: async () => storage,
    pdf: {
      /** The file holds the HTML, so `files.readFile` shows what was printed or shared. */
      generatePdf: createMock<PdfGenerator['generatePdf']>(async ({ fileName, html }) =>
        files.createFile(fileName, 'application/pdf', html),
      ),
    },
    printer: { printPdf: createMock<Printer['printPdf']>(async () => 'printed') },
    shareSheet: {
      shareFile: createMock<ShareSheet['shareFile']>(async () => undefined),
      shareText: createMock<ShareSheet['shareText']>(async () => undefined),
    },
    storage,
    tokenStorage: new FakeTokenStorage(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
