import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BENEFITS = ['subtitles', 'words', 'episodes', 'fifthPass', 'patterns', 'games'] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color={colors.success} />
          <Text variant="label" style={styles.words}>
            {t(`paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
