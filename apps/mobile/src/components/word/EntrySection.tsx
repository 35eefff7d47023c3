import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Text } from '../ui/Text';

export function EntrySection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
