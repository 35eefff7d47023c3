import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAchievements } from '../../hooks/useAchievements';
import { colors, space } from '../../lib/theme';
import { useUser } from '../../stores/account';
import { usePreference } from '../../stores/activity';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { StatTile, StatTiles } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { StillFlame } from './StillFlame';

export function Greeting({ litFlame }: { litFlame: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser()?.displayName;
  const level = usePreference('level');
  const { streak, words, isActiveToday } = useAchievements();
  const nudge = streak?.current ? 'keepStreak' : 'startStreak';

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {name ? t('home.greeting', { name }) : t('home.greetingWithoutName')}
          </Text>
          <Pill tone="indigo" label={t(`common.levels.${level}`)} />
        </View>
        <Text variant="small" color={colors.muted}>
          {t(`home.${isActiveToday ? 'doneToday' : nudge}`)}
        </Text>
      </View>
      <StatTiles>
        <StatTile
          testID="streak-count"
          tone="purple"
          value={streak?.current}
          label={t('home.streak')}
          symbol={streak?.current ? litFlame : <StillFlame isOut />}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        />
        <StatTile
          testID="word-count"
          tone="blue"
          value={words?.live}
          label={t('home.words')}
          onPress={() => navigation.navigate('Book')}
        />
        <StatTile
          testID="due-count"
          tone="amber"
          value={words?.due}
          label={t('home.due')}
          onPress={() => navigation.navigate('Review')}
        />
      </StatTiles>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1 },
});
