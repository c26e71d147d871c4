import { NativeModules } from 'react-native';

import { createCrashReporter } from './createCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const { getCrashlytics, recordError } = jest.requireMock('@react-native-firebase/crashlytics');
const FRAME = '    at saveTag (address at index.android.bundle:1:2345)';

function buildErrorWithUserText() {
  const error = new TypeError('Amara\n    at school 10:15:00');
  error.stack = `TypeError: ${error.message}\n${FRAME}`;
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, { __DEV__: false });
  NativeModules.NativeRNFBTurboCrashlytics = {};
});

it('reports only the name, stack frames and source of an error', () => {
  createCrashReporter().recordError(buildErrorWithUserText(), 'outbox');

  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.message).toBe('TypeError in outbox');
  expect(reportedError.stack).toBe(`Error: TypeError in outbox\n${FRAME}`);
});

it('does not report the content of a thrown string', () => {
  createCrashReporter().recordError('Amara', 'outbox');

  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.stack).not.toContain('Amara');
});

it('redacts an uncaught error before the previous global handler receives it', () => {
  const previousHandler = jest.fn();
  ErrorUtils.setGlobalHandler(previousHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(buildErrorWithUserText(), true);

  expect(previousHandler).toHaveBeenCalledWith(new Error('TypeError in globalHandler'), true);
});

it('does not start Crashlytics when its native module is not linked', () => {
  delete NativeModules.NativeRNFBTurboCrashlytics;

  createCrashReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});
