import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { SubtitleTrack } from '@english-podcast/core/wire/subtitles';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSubtitleMode } from '../../hooks/useSubtitleMode';
import { useTappedWord } from '../../hooks/useTappedWord';
import { space } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { useIsPro } from '../../stores/entitlement';
import { Bar } from '../ui/Bar';
import { Pill } from '../ui/Pill';
import { TappedWordSheet } from '../word/TappedWordSheet';
import { SubtitleList } from './SubtitleList';

interface Props {
  playback: Playback | undefined;
  video: VideoItem | undefined;
  track: SubtitleTrack;
}

export function Transcript({ playback, video, track }: Props) {
  const { t } = useTranslation();
  const { mode } = useSubtitleMode();
  const isPro = useIsPro();
  const { tapped, tap, close } = useTappedWord(playback);
  // The video starts to load first, and the lines are drawn while it does.
  const mayDraw = useDeferredValue(true, false);
  const isStarter = video?.isStarter;

  const header = useMemo(
    () =>
      isStarter ? (
        <Bar style={styles.header}>
          <Pill icon="sparkles-outline" label={t('discover.video.starter')} />
        </Bar>
      ) : null,
    [isStarter, t],
  );

  if (!mayDraw) return null;
  return (
    <>
      <SubtitleList
        playback={playback}
        lines={track.lines}
        mode={mode}
        isPro={isPro}
        header={header}
        onWord={tap}
      />
      {tapped && <TappedWordSheet {...tapped} glossary={track.glossary} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', padding: space.sm },
});
