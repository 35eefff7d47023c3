import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import type { VideoActions } from '../../hooks/useVideoActions';
import { LONG_LIST } from '../../lib/lists';
import { space } from '../../lib/theme';
import { Text } from '../ui/Text';
import { ContinueWatching } from './ContinueWatching';
import { FeaturedPicks } from './FeaturedPicks';
import type { ListEntry } from './listEntries';
import { VideoRow } from './VideoRow';
import { reasonOf } from './videoText';

const SCREENS_AHEAD = 2;

type Props = Pick<
  FlashListProps<ListEntry>,
  'onEndReached' | 'onRefresh' | 'refreshing' | 'ListFooterComponent'
> & {
  entries: ListEntry[];
  actions: VideoActions;
};

const keyOf = (entry: ListEntry) => entry.key;
const kindOf = (entry: ListEntry) => entry.kind;

export function EntryList({ entries, actions, ...rest }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListEntry>) => {
      switch (item.kind) {
        case 'heading':
          return (
            <Text role="heading" variant="title" style={styles.heading}>
              {t(`discover.${item.name}`)}
            </Text>
          );
        case 'featured':
          return <FeaturedPicks videos={item.videos} actions={actions} />;
        case 'started':
          return <ContinueWatching style={styles.started} />;
        case 'video': {
          const reason = item.showsReason ? reasonOf(item.video, language) : undefined;
          return <VideoRow video={item.video} actions={actions} reason={reason} t={t} />;
        }
      }
    },
    [actions, language, t],
  );
  return (
    <FlashList
      {...LONG_LIST}
      {...rest}
      testID="video-list"
      data={entries}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReachedThreshold={SCREENS_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
  heading: { paddingHorizontal: space.md, paddingTop: space.row },
  started: { marginHorizontal: space.md, marginTop: space.row },
});
