import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Round } from '../components/games/Round';
import { Locked } from '../components/ui/Locked';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Loaded, LoadingState } from '../components/ui/StateView';
import { useFreeCap } from '../hooks/useFreeCap';
import type { Score } from '../hooks/useGame';
import { useRound } from '../hooks/useRound';
import type { ScreenProps } from '../navigation/routes';

export function GameScreen({ route, navigation }: ScreenProps<'Game'>) {
  const { t } = useTranslation();
  const { game } = route.params;
  const [roundId] = useState(() => `${game}-${Date.now()}`);
  const isAllowed = useFreeCap('game').allows(roundId);
  const { questions, lessons, isReadingBook } = useRound(game);

  if (isAllowed && questions) {
    const showResult = (score: Score) => navigation.replace('GameResult', { game, ...score });
    return <Round game={game} roundId={roundId} questions={questions} onFinish={showResult} />;
  }

  function obstacle() {
    if (!isAllowed) return <Locked hint={t('games.cappedHint')} reason="games" />;
    if (isReadingBook) return <LoadingState />;
    const findWords = {
      label: t('games.empty.action'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
    };
    return (
      <Loaded query={lessons}>
        {() => (
          <EmptyState
            icon="game-controller-outline"
            title={t('games.empty.title')}
            hint={t('games.empty.hint')}
            action={findWords}
          />
        )}
      </Loaded>
    );
  }
  return <Screen title={t(`games.${game}.title`)}>{obstacle()}</Screen>;
}
