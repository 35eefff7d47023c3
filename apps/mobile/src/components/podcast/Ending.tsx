import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../lib/theme';
import { useIsPro } from '../../stores/entitlement';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CaptureNotice } from '../word/CaptureNotice';
import { EpisodeNotes } from './EpisodeNotes';

export function Ending({ episode, onUpgrade }: { episode: PodcastEpisode; onUpgrade(): void }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isPro ? (
        <Banner tone="green" icon="checkmark-circle" message={t('podcast.ended')} />
      ) : (
        <Card role="alert" style={styles.prompt}>
          <IconTile name="diamond" tone="amber" size={48} />
          <Text variant="title" centered>
            {t('podcast.upgrade.title')}
          </Text>
          <Text variant="small" color={colors.muted} centered>
            {t('podcast.upgrade.hint')}
          </Text>
          <Button label={t('podcast.upgrade.action')} onPress={onUpgrade} style={styles.upgrade} />
        </Card>
      )}
      <CaptureNotice source="podcast" />
      <EpisodeNotes episode={episode} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md },
  prompt: { alignItems: 'center', gap: space.sm },
  upgrade: { alignSelf: 'stretch', marginTop: space.xs },
});
