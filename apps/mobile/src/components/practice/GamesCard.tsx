import { GAMES } from '@english-podcast/core/games/rounds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStartGame } from '../../hooks/useStartGame';
import { space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const LOOKS = {
  matching: { icon: 'swap-horizontal', tone: 'blue' },
  sentence: { icon: 'extension-puzzle', tone: 'green' },
  scene: { icon: 'people', tone: 'purple' },
} as const;

export function GamesCard() {
  const { t } = useTranslation();
  const { left, start } = useStartGame('push');
  return (
    <Card>
      <View style={styles.head}>
        <Text role="heading" variant="title">
          {t('practice.games')}
        </Text>
        {left !== Infinity && (
          <Pill tone={left > 0 ? 'blue' : 'amber'} label={t('practice.gamesLeft', { count: left })} />
        )}
      </View>
      {GAMES.map((game) => (
        <ListRow
          key={game}
          {...LOOKS[game]}
          title={t(`games.${game}.title`)}
          caption={t(`games.${game}.caption`)}
          trailing={left === 0 ? <Icon name="lock-closed" size={18} /> : undefined}
          onPress={() => start(game)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
