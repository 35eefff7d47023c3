import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/ToastHost';
import { startI18n } from './i18n/i18n';
import { colors, MAX_APP_WIDTH } from './lib/theme';
import { AccountGate } from './navigation/AccountGate';
import { trackConnection } from './services/connection';
import { restoreSession } from './stores/account';

startI18n();
trackConnection();

export function App() {
  useEffect(() => void restoreSession(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <AccountGate />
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
