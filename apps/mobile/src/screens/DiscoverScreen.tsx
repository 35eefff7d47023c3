import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../components/discover/FilterBar';
import { TopicChips } from '../components/discover/TopicChips';
import { type Topic, TopicVideos } from '../components/discover/TopicVideos';
import { VideoDetailsSheet } from '../components/discover/VideoDetailsSheet';
import { Bar } from '../components/ui/Bar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { useFreshLabels } from '../hooks/useFreshLabels';
import { useVideoActions } from '../hooks/useVideoActions';
import type { VideoFilters } from '../services/catalog';
import { CATALOG_KEY } from '../services/videoCache';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const { actions, details } = useVideoActions();
  const [chosen, setChosen] = useState<Topic>('all');
  const [visited, setVisited] = useState<Topic[]>([chosen]);
  const [filters, setFilters] = useState<VideoFilters>({});
  const [isRefreshing, setRefreshing] = useState(false);
  const clearFilters = useCallback(() => setFilters({}), []);
  useFreshLabels();

  function choose(topic: Topic) {
    setChosen(topic);
    if (!visited.includes(topic)) setVisited([...visited, topic]);
  }

  function refresh() {
    setRefreshing(true);
    void client.invalidateQueries({ queryKey: CATALOG_KEY }).then(() => setRefreshing(false));
  }

  const headerActions = (
    <>
      <IconButton
        icon="refresh"
        size={22}
        label={t('common.refresh')}
        disabled={isRefreshing}
        onPress={refresh}
      />
      <IconButton
        icon="bookmarks-outline"
        size={22}
        label={t('discover.mine.title')}
        onPress={() => navigation.navigate('MyVideos')}
      />
      <IconButton
        icon="search"
        size={22}
        label={t('discover.search.title')}
        onPress={() => navigation.navigate('VideoSearch')}
      />
    </>
  );

  return (
    <Screen isTab title={t('common.tabs.Discover')} scrolls={false} actions={headerActions}>
      <Bar>
        <TopicChips chosen={chosen} onChoose={choose} />
        <FilterBar filters={filters} onChange={setFilters} />
      </Bar>
      <View key={JSON.stringify(filters)} style={styles.lists}>
        {visited.map((topic) => (
          <TopicVideos
            key={topic}
            topic={topic}
            filters={filters}
            isChosen={topic === chosen}
            isInView={topic === chosen && isFocused}
            actions={actions}
            onClearFilters={clearFilters}
          />
        ))}
      </View>
      {details && <VideoDetailsSheet {...details} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ lists: { flex: 1 } });
