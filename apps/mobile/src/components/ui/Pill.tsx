import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = memo(function Pill({ label, tone = 'grey', icon }: Props) {
  const { fill, border, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
