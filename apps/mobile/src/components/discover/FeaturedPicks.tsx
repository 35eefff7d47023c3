import { ScrollView, StyleSheet, View } from 'react-native';
import type { VideoActions } from '../../hooks/useVideoActions';
import { space } from '../../lib/theme';
import type { ListedVideo } from '../../services/videoCache';
import { PickCard } from './PickCard';

/** Narrow enough that the next card shows on the smallest phone. */
const CARD_WIDTH = 276;

export function FeaturedPicks({ videos, actions }: { videos: ListedVideo[]; actions: VideoActions }) {
  const [first] = videos;
  if (first && videos.length === 1) {
    return (
      <View style={styles.picks}>
        <PickCard video={first} actions={actions} />
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + space.row}
      decelerationRate="fast"
      contentContainerStyle={styles.picks}
    >
      {videos.map((video) => (
        <PickCard key={video.id} video={video} actions={actions} width={CARD_WIDTH} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picks: { gap: space.row, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 2 },
});
