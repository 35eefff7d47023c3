import { PASS_LANGUAGES, passAt, transcriptOf } from '@english-podcast/core/podcasts/passes';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { VideoView } from 'expo-video';
import { type RefObject, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { usePodcastPlayback } from '../../hooks/usePodcastPlayback';
import type { PodcastSource } from '../../hooks/usePodcastSource';
import { space } from '../../lib/theme';
import { getIsPro } from '../../stores/entitlement';
import { showToast } from '../../stores/toast';
import { SeekBar } from '../player/SeekBar';
import { SpeedButton } from '../player/SpeedButton';
import { Transport } from '../player/Transport';
import { Banner } from '../ui/Banner';
import { Footer } from '../ui/Footer';
import { Locked } from '../ui/Locked';
import { Ending } from './Ending';
import { EpisodeNotes } from './EpisodeNotes';
import { PassIndicator } from './PassIndicator';
import { Transcript } from './Transcript';

interface Props {
  source: PodcastSource;
  /** Set on the way to the Paywall. It outlives this player, which a purchase replaces. */
  awaitsLastPass: RefObject<boolean>;
  onRetry(): void;
}

export function PodcastPlayer({ source, awaitsLastPass, onRetry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { episode } = source;
  const { playback, isCapped, hasFailed, retry } = usePodcastPlayback(source);
  const passNumber = usePlaybackState(playback, ({ positionMs }) => passAt(episode, positionMs)) ?? 1;
  const hasEnded = usePlaybackState(playback, (state) => state.hasEnded);
  const pass = episode.passes[passNumber - 1];
  const lastPassStartMs = episode.passes[PASS_LANGUAGES.length - 1]?.startMs;

  useEffect(() => {
    if (!awaitsLastPass.current || !isFocused || !playback || lastPassStartMs === undefined) return;
    awaitsLastPass.current = false;
    playback.seek(lastPassStartMs);
    playback.play();
  }, [awaitsLastPass, isFocused, playback, lastPassStartMs]);

  function upgrade(): void {
    awaitsLastPass.current = true;
    navigation.navigate('Paywall', { reason: 'fifthPass' });
  }

  function goToPass(number: number): void {
    const wanted = episode.passes[number - 1];
    if (wanted) {
      playback?.seek(wanted.startMs);
      playback?.play();
    } else if (getIsPro()) showToast({ message: t('podcast.lastPassNotDownloaded') });
    else upgrade();
  }

  function tryAgain(): void {
    onRetry();
    retry();
  }

  if (isCapped) return <Locked hint={t('podcast.cappedHint')} reason="episodes" />;
  return (
    <>
      {playback && (
        // A browser plays nothing without a view, and Android drops the lock-screen controls.
        <View aria-hidden style={styles.hidden}>
          <VideoView player={playback.player} nativeControls={false} playsInline />
        </View>
      )}
      <PassIndicator current={passNumber} open={episode.passes.length} onPress={goToPass} />
      {hasEnded ? (
        <Ending episode={episode} onUpgrade={upgrade} />
      ) : (
        <Transcript playback={playback} lines={transcriptOf(episode, passNumber)}>
          <EpisodeNotes episode={episode} />
        </Transcript>
      )}
      <Footer inContent>
        {hasFailed && (
          <Banner
            tone="red"
            icon="alert-circle"
            message={t(isOnline || source.isDownloaded ? 'player.cannotPlay' : 'podcast.needsNetwork')}
            action={{ label: t('common.retry'), onPress: tryAgain }}
          />
        )}
        <View style={styles.controls}>
          <SeekBar playback={playback} startMs={pass?.startMs} endMs={pass?.endMs ?? episode.durationMs} />
          <Transport
            playback={playback}
            before={<SpeedButton playback={playback} />}
            after={<View style={styles.balance} />}
          />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
  controls: { marginTop: -space.sm },
  balance: { width: 56 },
});
