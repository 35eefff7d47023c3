import type { GameKind } from '@english-podcast/core/games/rounds';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useFreeCap } from './useFreeCap';

/** Opens a game, or the Paywall when the day's free games are used. `left` is Infinity for Pro. */
export function useStartGame(how: 'push' | 'replace') {
  const navigation = useNavigation();
  const { left } = useFreeCap('game');
  function start(game: GameKind): void {
    if (left === 0) navigation.navigate('Paywall', { reason: 'games' });
    else if (how === 'push') navigation.navigate('Game', { game });
    else navigation.dispatch(StackActions.replace('Game', { game }));
  }
  return { left, start };
}
