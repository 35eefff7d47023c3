import { Screen } from '../components/ui/Screen';

export function PatternsScreen() {
  return <Screen title="Patterns">{null}</Screen>;
}
