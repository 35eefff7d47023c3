/** Crashlytics has no web build. React itself writes each caught error to the browser's console. */
export async function startCrashReports(): Promise<void> {}

export function reportCrash(): void {}
