import { Screen } from '../components/ui/Screen';

export function VideoSearchScreen() {
  return <Screen title="VideoSearch">{null}</Screen>;
}
