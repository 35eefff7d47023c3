import { Screen } from '../components/ui/Screen';

export function WordListsScreen() {
  return <Screen title="WordLists">{null}</Screen>;
}
