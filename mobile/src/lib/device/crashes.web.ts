// Bugsnag's Expo library runs on phones only. A browser keeps its errors in its own console.
export function startCrashReports(): void {}

export function reportCrash(error: Error): void {
  console.error(error);
}
