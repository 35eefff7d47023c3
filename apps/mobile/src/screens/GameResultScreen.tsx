import { streakOf } from '@english-podcast/core/activity/streak';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgesEarned } from '../components/practice/BadgesEarned';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Icon, IconTile } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { StatTile, StatTiles } from '../components/ui/StatTile';
import { Text } from '../components/ui/Text';
import { CaptureNotice } from '../components/word/CaptureNotice';
import { useStartGame } from '../hooks/useStartGame';
import { useToday } from '../hooks/useToday';
import { colors, space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { useActivity } from '../stores/activity';

function praiseFor(right: number, total: number) {
  if (right === total) return 'perfect';
  return right * 2 >= total ? 'good' : 'keepGoing';
}

export function GameResultScreen({ route, navigation }: ScreenProps<'GameResult'>) {
  const { t } = useTranslation();
  const { game, right, total, badges } = route.params;
  const { left, start } = useStartGame('replace');
  const today = useToday();
  const streak = useActivity(({ records }) => streakOf(records, today).current);
  const footer = (
    <>
      <Button
        variant="outline"
        icon={left === 0 ? 'lock-closed' : 'refresh'}
        label={t('games.result.again')}
        onPress={() => start(game)}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t(`games.${game}.title`)} footer={footer}>
      <Card style={styles.card}>
        <IconTile name="ribbon" tone="green" size={56} />
        <Text role="heading" variant="heading" centered>
          {t(`games.result.${praiseFor(right, total)}`)}
        </Text>
        <StatTiles>
          <StatTile testID="score" tone="green" value={`${right}/${total}`} label={t('games.result.right')} />
          <StatTile
            testID="result-streak"
            tone="purple"
            value={streak}
            label={t('games.result.streak')}
            symbol={<Icon name="flame" color={colors.flame} />}
          />
        </StatTiles>
        {left !== Infinity && (
          <Text variant="small" color={colors.muted} centered>
            {t('practice.gamesLeft', { count: left })}
          </Text>
        )}
      </Card>
      <BadgesEarned badges={badges} />
      <CaptureNotice source="game" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingTop: space.lg },
});
