import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { loadIconFont } from './components/ui/Icon';
import { ToastHost } from './components/ui/ToastHost';
import { startI18n } from './i18n/i18n';
import { trackReducedMotion } from './lib/motion';
import { colors, MAX_APP_WIDTH } from './lib/theme';
import { AccountGate } from './navigation/AccountGate';
import { trackConnection } from './services/connection';
import { startCrashReports } from './services/crashReports';
import { restoreSession, useAccount } from './stores/account';
import { listenForReminderTaps } from './stores/reminder';

void startCrashReports();
// A browser opens its store while the rest starts. A phone can run this file with no screen, so it waits for one.
if (Platform.OS === 'web') void restoreSession();
loadIconFont();
startI18n();
trackConnection();
trackReducedMotion();
listenForReminderTaps();

export function App() {
  useEffect(() => {
    // Android can mount the app anew while the program, and so the session, lives on.
    if (useAccount.getState().status === 'starting') void restoreSession();
  }, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <ErrorBoundary>
          <AccountGate />
        </ErrorBoundary>
        <ToastHost />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.track },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
});
