import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useVideo } from '../../hooks/useVideo';
import { useWatchState } from '../../hooks/useWatchState';
import { isRemoved } from '../../lib/api';
import { colors, radius, space } from '../../lib/theme';
import { putRecord } from '../../stores/activity';
import { Beside } from '../ui/Beside';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { EmptyState } from '../ui/StateView';
import { Text } from '../ui/Text';
import { KeyWordPreview } from './KeyWordPreview';
import { ROW_THUMBNAIL_WIDTH, Thumbnail } from './Thumbnail';
import { VideoFit } from './VideoFit';
import { channelOf, chineseTitleOf, reasonOf } from './videoText';

interface Props {
  video: VideoItem;
  onClose(): void;
  /** Left out when the video is already playing. */
  onPlay?(): void;
}

function VideoCredit({ video }: { video: VideoItem }) {
  const { t } = useTranslation();
  const origin = video.isStarter
    ? [t('discover.details.starter')]
    : [video.credit, t('discover.details.licence', { licence: video.licence }), video.sourceUrl];
  const notes = [...origin, video.zhByMachine && t('discover.details.machineChinese')];
  return (
    <View style={styles.credit}>
      <Text role="heading" variant="strong">
        {t('discover.details.credit')}
      </Text>
      <Text selectable variant="small" color={colors.muted}>
        {notes.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

export function VideoDetailsSheet({ video: listed, onClose, onPlay }: Props) {
  const { t } = useTranslation();
  const { data: video = listed, error } = useVideo(listed.id);
  const { isForLater } = useWatchState(video);
  const reason = reasonOf(video, useLanguage());

  if (isRemoved(error)) {
    return (
      <Sheet title={video.title} onClose={onClose}>
        <EmptyState icon="videocam-off-outline" title={t('discover.video.unavailable')} />
      </Sheet>
    );
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon={isForLater ? 'bookmark' : 'bookmark-outline'}
        label={t(isForLater ? 'discover.details.removeLater' : 'discover.details.addLater')}
        onPress={() => putRecord('later', video.id, !isForLater)}
        style={styles.button}
      />
      {onPlay && (
        <Button icon="play" label={t('discover.details.watch')} onPress={onPlay} style={styles.button} />
      )}
    </View>
  );

  return (
    <Sheet title={video.title} onClose={onClose} footer={footer}>
      <Beside leading={<Thumbnail video={video} style={styles.thumbnail} />}>
        {video.titleZh ? <Text variant="strong">{chineseTitleOf(video, t)}</Text> : null}
        <Text variant="small" color={colors.muted}>
          {`${t(`discover.filters.levels.${video.level}`)}\n${channelOf(video, t)}`}
        </Text>
      </Beside>
      {reason ? (
        <View style={styles.reason}>
          <Text variant="caption" color={colors.primary}>
            {t('discover.details.reason')}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      ) : null}
      <VideoFit video={video} />
      <KeyWordPreview videoId={video.id} />
      <VideoCredit video={video} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: ROW_THUMBNAIL_WIDTH, borderRadius: radius.sm },
  reason: {
    padding: space.row,
    backgroundColor: colors.primaryTint,
    borderLeftColor: colors.primary,
    borderLeftWidth: 4,
    borderRadius: radius.sm,
  },
  credit: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
