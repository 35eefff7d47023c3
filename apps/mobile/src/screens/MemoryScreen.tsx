import { Screen } from '../components/ui/Screen';

export function MemoryScreen() {
  return <Screen title="Memory">{null}</Screen>;
}
