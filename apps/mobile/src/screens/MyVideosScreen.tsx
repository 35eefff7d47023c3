import { Screen } from '../components/ui/Screen';

export function MyVideosScreen() {
  return <Screen title="MyVideos">{null}</Screen>;
}
