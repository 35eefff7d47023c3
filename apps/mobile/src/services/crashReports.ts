import { TurboModuleRegistry } from 'react-native';
import { withoutUserData } from '../lib/withoutUserData';

let record: ((error: Error) => void) | undefined;

/** Does nothing in a build made without Firebase's files, where importing Crashlytics would throw. */
export async function startCrashReports(): Promise<void> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  record = (error) => recordError(crashlytics, error);
  // Crashlytics has just put in its own handler for uncaught errors, which would send their messages.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportAndCrash(withoutUserData(error), isFatal));
}

export function reportCrash(error: unknown): void {
  record?.(withoutUserData(error));
}
