import { valueOf } from '@english-podcast/core/activity/records';
import type { Country } from '@english-podcast/core/countries';
import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../lib/theme';
import { useActivity } from '../../stores/activity';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Flag } from './Flag';

export function CountryCard({ country, lessons }: { country: Country; lessons: Lesson[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const done = useActivity(
    ({ records }) => lessons.filter(({ id }) => valueOf(records, 'lesson', id)).length,
  );
  return (
    <Card
      onPress={() => navigation.navigate('Scenes', { country })}
      style={[styles.card, isLargeText && styles.wide]}
    >
      <Flag country={country} />
      <Text variant="strong" centered>
        {t(`lessons.countries.${country}`)}
      </Text>
      {done > 0 ? (
        <Pill
          tone="green"
          icon="checkmark"
          label={t('lessons.scenesDone', { done, total: lessons.length })}
        />
      ) : (
        <Pill label={t('lessons.scenes', { count: lessons.length })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderWidth: 2,
  },
  wide: { flexBasis: '100%' },
});
