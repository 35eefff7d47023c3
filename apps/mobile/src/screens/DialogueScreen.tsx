import { Screen } from '../components/ui/Screen';

export function DialogueScreen() {
  return <Screen title="Dialogue">{null}</Screen>;
}
