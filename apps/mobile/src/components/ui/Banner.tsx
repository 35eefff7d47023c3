import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, space, type Tone, tones } from '../../lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, message, action }: Props) {
  const { fill, border, strong, text } = tones[tone];
  const isStacked = useIsLargeText();
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={strong} />
      </View>
      <View style={[styles.body, isStacked && styles.stacked]}>
        <Text variant="small" color={text} style={[styles.message, !isStacked && styles.beside]}>
          {message}
        </Text>
        {action && (
          <Button variant="text" compact {...action} style={[styles.action, !isStacked && styles.narrow]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.row,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  icon: { paddingTop: space.row },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { paddingVertical: space.row },
  beside: { flex: 1 },
  action: { paddingHorizontal: space.xs },
  narrow: { maxWidth: '45%' },
});
