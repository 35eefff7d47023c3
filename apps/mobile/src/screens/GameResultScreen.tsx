import { Screen } from '../components/ui/Screen';

export function GameResultScreen() {
  return <Screen title="GameResult">{null}</Screen>;
}
