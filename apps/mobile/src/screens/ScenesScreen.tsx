import { Screen } from '../components/ui/Screen';

export function ScenesScreen() {
  return <Screen title="Scenes">{null}</Screen>;
}
