import { Screen } from '../components/ui/Screen';

export function PracticeScreen() {
  return (
    <Screen title="Practice" isTab>
      {null}
    </Screen>
  );
}
