import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Coverable } from '../components/ui/Coverable';
import { colors } from '../lib/theme';

const isWeb = Platform.OS === 'web';

/**
 * In a browser the stack would take a covered screen out of the layout. A list there then measures every
 * row as empty, and draws and fetches them all. So the stack leaves it be, and its scene hides it.
 */
export const STACK_PRESENTATION = isWeb ? 'transparentModal' : 'card';

function Scene({ children }: { children: ReactNode }) {
  return (
    <Coverable isCovered={!useIsFocused()} style={styles.scene}>
      {children}
    </Coverable>
  );
}

/** A navigator's `screenLayout`. A phone's navigators hide their covered screens themselves. */
export function inScene({ children }: { children: ReactElement }): ReactElement {
  return isWeb ? <Scene>{children}</Scene> : children;
}

const styles = StyleSheet.create({ scene: { flex: 1, backgroundColor: colors.page } });
