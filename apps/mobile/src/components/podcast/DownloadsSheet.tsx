import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDownloadActions, useDownloads } from '../../hooks/useDownloads';
import { useLanguage } from '../../hooks/useLanguage';
import type { PodcastSource } from '../../hooks/usePodcastSource';
import { formatDate } from '../../lib/format';
import { colors } from '../../lib/theme';
import { KEPT_DOWNLOADS } from '../../services/downloads';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  source: PodcastSource | undefined;
  onChoose(episodeId: string): void;
  onClose(): void;
}

export function DownloadsSheet({ source, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const downloads = useDownloads() ?? [];
  const { add, remove } = useDownloadActions();
  const footer = source && !source.isDownloaded && (
    <Button
      icon="download-outline"
      label={t(add.isPending ? 'podcast.downloads.adding' : 'podcast.downloads.add')}
      isBusy={add.isPending}
      onPress={() => add.mutate(source.episode)}
    />
  );
  return (
    <Sheet title={t('podcast.downloads.title')} onClose={onClose} footer={footer}>
      <Text variant="small" color={colors.muted}>
        {t('podcast.downloads.hint', { kept: KEPT_DOWNLOADS })}
      </Text>
      {downloads.map(({ episode: { id, title, date } }) => (
        <View key={id} style={styles.row}>
          <ListRow
            icon={id === source?.episode.id ? 'volume-high' : 'play'}
            tone="purple"
            title={title}
            caption={`${formatDate(`${date}T12:00`, language)} · ${t('podcast.downloads.saved')}`}
            trailing={false}
            onPress={() => {
              onChoose(id);
              onClose();
            }}
            style={styles.episode}
          />
          <IconButton
            icon="trash-outline"
            color={colors.muted}
            label={t('podcast.downloads.remove', { title })}
            onPress={() => remove.mutate(id)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  episode: { flex: 1 },
});
