import { Screen } from '../components/ui/Screen';

export function DiscoverScreen() {
  return (
    <Screen title="Discover" isTab>
      {null}
    </Screen>
  );
}
