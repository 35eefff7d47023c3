import { Screen } from '../components/ui/Screen';

export function HomeScreen() {
  return (
    <Screen title="Home" isTab>
      {null}
    </Screen>
  );
}
