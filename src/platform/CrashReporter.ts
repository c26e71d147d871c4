export interface CrashReporter {
  /** Reports a non-fatal error. `source` is a fixed identifier and never contains user data. */
  recordError(error: unknown, source: string): void;
}
