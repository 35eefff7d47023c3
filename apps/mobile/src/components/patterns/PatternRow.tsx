import type { Pattern } from '@english-podcast/core/wire/patterns';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFreeCap } from '../../hooks/useFreeCap';
import { colors, radius, space, tones } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PatternRow({ pattern }: { pattern: Pick<Pattern, 'number' | 'phrase'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { number, phrase } = pattern;
  const isLocked = !useFreeCap('pattern').allows(String(number));
  const tone = tones[isLocked ? 'grey' : 'indigo'];
  const open = () =>
    isLocked
      ? navigation.navigate('Paywall', { reason: 'patterns' })
      : navigation.navigate('Pattern', { number });
  return (
    <Card
      aria-label={t(isLocked ? 'patterns.lockedRow' : 'patterns.row', { number, phrase })}
      onPress={open}
      style={styles.row}
    >
      <View style={[styles.number, { backgroundColor: tone.fill }]}>
        <Text variant="label" color={tone.text}>
          {number}
        </Text>
      </View>
      <Text variant="strong" color={isLocked ? colors.muted : colors.text} style={styles.phrase}>
        {phrase}
      </Text>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.row },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  phrase: { flex: 1 },
});
