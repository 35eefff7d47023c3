import { Screen } from '../components/ui/Screen';

export function CountriesScreen() {
  return <Screen title="Countries">{null}</Screen>;
}
