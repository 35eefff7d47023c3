import { Screen } from '../components/ui/Screen';

export function PodcastScreen() {
  return <Screen title="Podcast">{null}</Screen>;
}
