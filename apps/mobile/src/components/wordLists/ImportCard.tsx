import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const FORMATS = ['list', 'table', 'anki', 'eudic', 'youdao'] as const;

interface Props {
  problem?: string;
  isReading: boolean;
  onChoose(): void;
}

export function ImportCard({ problem, isReading, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="title">
        {t('wordLists.import.title')}
      </Text>
      <Text variant="small" color={colors.muted}>
        {t('wordLists.import.hint')}
      </Text>
      <View style={styles.formats}>
        {FORMATS.map((format) => (
          <Pill key={format} tone="indigo" label={t(`wordLists.formats.${format}`)} />
        ))}
      </View>
      {problem && <Banner tone="red" icon="alert-circle-outline" message={problem} />}
      <Button
        icon="folder-open-outline"
        label={isReading ? t('wordLists.import.reading') : t('wordLists.import.choose')}
        isBusy={isReading}
        onPress={onChoose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
