import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme';
import { Button } from '../ui/Button';

/** The link at the foot of a quoted sentence. */
export function WatchButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Button variant="text" compact icon="play-circle" label={label} onPress={onPress} style={styles.link} />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0, marginBottom: -space.sm },
});
