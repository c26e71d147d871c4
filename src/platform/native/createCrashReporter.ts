import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../CrashReporter';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** An error's message may contain user text, so the copy has only its name and stack frames. */
function redactError(error: unknown, source: string): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  // The message is removed first because a line of it can look like a stack frame.
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(`${name} in ${source}`);
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}

/** Wraps Crashlytics' global handler, which would otherwise upload the message. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    handleError(redactError(error, 'globalHandler'), isFatal),
  );
}

export function createCrashReporter(): CrashReporter {
  // react-native.config.js links Firebase only when its configuration file exists.
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { recordError: (error, source) => console.warn(source, error) };
  }
  // Loading this package throws when its native module is not linked.
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  redactUncaughtErrors();
  return {
    recordError: (error, source) =>
      firebase.recordError(crashlytics, redactError(error, source), source),
  };
}
