import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { VideoActions } from '../../hooks/useVideoActions';
import { space } from '../../lib/theme';
import type { ListedVideo } from '../../services/videoCache';
import { PickCard } from './PickCard';

const WIDEST_CARD = 304;
/** The gutter, the gap, and enough of the next card to show that there is one. */
const ROOM_BESIDE_CARD = 52;

export function FeaturedPicks({ videos, actions }: { videos: ListedVideo[]; actions: VideoActions }) {
  const width = Math.min(WIDEST_CARD, useWindowDimensions().width - ROOM_BESIDE_CARD);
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
      snapToInterval={width + space.row}
      decelerationRate="fast"
      contentContainerStyle={styles.picks}
    >
      {videos.map((video) => (
        <PickCard key={video.id} video={video} actions={actions} width={width} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picks: { gap: space.row, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 2 },
});
