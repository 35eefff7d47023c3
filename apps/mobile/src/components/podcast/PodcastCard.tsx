import { valueOf } from '@english-podcast/core/activity/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useTodaysPodcast } from '../../hooks/useTodaysPodcast';
import { colors, radius, space } from '../../lib/theme';
import { useActivity } from '../../stores/activity';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

export function PodcastCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, episode } = useTodaysPodcast(useToday());
  const progress = useActivity(({ records }) => episode && valueOf(records, 'progress', episode.id));
  const isUnderway = progress && !progress.finished;
  const isStandIn = episode && !query.data;

  function status() {
    if (!episode) return null;
    if (progress?.finished) return <Pill tone="green" icon="checkmark" label={t('podcast.finished')} />;
    const label = progress
      ? t('podcast.pass', { number: progress.passIndex })
      : t('podcast.minutes', { minutes: Math.max(1, Math.round(episode.durationMs / 60_000)) });
    return <Pill tone="purple" label={label} />;
  }

  return (
    <Card testID="podcast-card" onPress={() => navigation.navigate('Podcast')}>
      <View style={styles.row}>
        <Text variant="title" style={styles.words}>
          {t(isStandIn ? 'podcast.downloadedEpisode' : 'podcast.today')}
        </Text>
        {status()}
      </View>
      <View style={[styles.row, styles.block]}>
        <View style={styles.words}>
          <Text variant="title" color={colors.inverse} style={styles.title}>
            {episode?.title ?? t('podcast.title')}
          </Text>
          <Text variant="small" color={colors.inverse}>
            {episode?.titleZh ?? t(query.isError ? 'podcast.notLoaded' : 'common.loading')}
          </Text>
        </View>
        <View style={styles.play}>
          <Icon name="play" size={16} color={colors.violet} />
          <Text variant="label" color={colors.violet}>
            {t(isUnderway ? 'podcast.resume' : 'podcast.listen')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.row },
  words: { flex: 1, minWidth: 130 },
  block: { padding: space.md, borderRadius: radius.sm, backgroundColor: colors.violet },
  title: { fontWeight: '700' },
  play: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
});
