import { StyleSheet, View } from 'react-native';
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
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} color={strong} />
      <Text variant="small" color={text} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: space.row },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
