import { Screen } from '../components/ui/Screen';

export function PatternScreen() {
  return <Screen title="Pattern">{null}</Screen>;
}
