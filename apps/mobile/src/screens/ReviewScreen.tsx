import { Screen } from '../components/ui/Screen';

export function ReviewScreen() {
  return <Screen title="Review">{null}</Screen>;
}
