/** Bugsnag's Expo library runs on phones only. */
export function startCrashReports(): void {}

/** Raises it as an uncaught error, which the browser's console and the browser tests both notice. */
export function reportCrash(error: Error): void {
  reportError(error);
}
