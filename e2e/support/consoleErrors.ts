import type { BrowserContext } from '@playwright/test';

const EXPECTED_ERROR_PATTERNS = [
  // Chromium logs each refused or offline request, even when the app handles it.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^\[vite] failed to connect to websocket/,
  // react-native-web logs this for every listener of Android's Back button.
  /^BackHandler is not supported on web/,
  // react-native-web's TouchableWithoutFeedback causes this in React's development build.
  /^Accessing element\.ref was removed in React 19/,
];

/** Appends the context's console errors and uncaught exceptions to `errors`. */
export function collectConsoleErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => {
    errors.push(webError.error().stack || webError.error().message);
  });
  context.on('console', message => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !EXPECTED_ERROR_PATTERNS.some(pattern => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
}
