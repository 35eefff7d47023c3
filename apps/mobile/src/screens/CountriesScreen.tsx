import { COUNTRIES } from '@english-podcast/core/countries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountryCard } from '../components/lessons/CountryCard';
import { Screen } from '../components/ui/Screen';
import { Loaded } from '../components/ui/StateView';
import { Text } from '../components/ui/Text';
import { useLessons } from '../hooks/useLessons';
import { colors, space } from '../lib/theme';

export function CountriesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('lessons.title')}>
      <Loaded query={useLessons()}>
        {(lessons) => (
          <>
            <View style={styles.question}>
              <Text role="heading" variant="heading" centered>
                {t('lessons.pick')}
              </Text>
              <Text variant="small" color={colors.muted} centered>
                {t('lessons.pickHint')}
              </Text>
            </View>
            <View style={styles.grid}>
              {COUNTRIES.map((country) => (
                <CountryCard
                  key={country}
                  country={country}
                  lessons={lessons.filter((lesson) => lesson.country === country)}
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs, paddingVertical: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
});
