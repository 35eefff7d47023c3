import type { Shelf } from '@english-podcast/core/catalog/shelves';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShelfVideos } from '../components/discover/ShelfVideos';
import { VideoDetailsSheet } from '../components/discover/VideoDetailsSheet';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useVideoActions } from '../hooks/useVideoActions';
import { space } from '../lib/theme';

const SHELVES: Shelf[] = ['later', 'started'];

export function MyVideosScreen() {
  const { t } = useTranslation();
  const { actions, details } = useVideoActions();
  const [shelf, setShelf] = useState<Shelf>('later');
  const options = SHELVES.map((value) => ({ value, label: t(`discover.mine.${value}.title`) }));
  return (
    <Screen title={t('discover.mine.title')} scrolls={false}>
      <View style={styles.shelves}>
        <Segmented<Shelf>
          label={t('discover.mine.title')}
          options={options}
          value={shelf}
          onChange={setShelf}
        />
      </View>
      <ShelfVideos key={shelf} shelf={shelf} actions={actions} />
      {details && <VideoDetailsSheet {...details} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ shelves: { padding: space.md, paddingBottom: space.xs } });
