import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { PatternRow } from '../patterns/PatternRow';
import { Text } from '../ui/Text';

export function EpisodeNotes({ episode }: { episode: PodcastEpisode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      {episode.patterns.length > 0 && (
        <Text role="heading" variant="title">
          {t('podcast.patterns')}
        </Text>
      )}
      {episode.patterns.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
      {episode.syntheticVoices && (
        <Text variant="caption" color={colors.muted}>
          {t('podcast.synthetic')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.sm } });
