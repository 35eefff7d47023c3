import { execa } from 'execa';

/** Runs Expo's command line on the app, with no call to Expo's servers. */
export function expo(args: string[], env: Record<string, string> = {}) {
  return execa('expo', args, {
    cwd: 'apps/mobile',
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
