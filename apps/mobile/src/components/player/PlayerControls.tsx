import { lastStarted } from '@english-podcast/core/playback/karaoke';
import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useSubtitleMode } from '../../hooks/useSubtitleMode';
import { colors, radius, space } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { IconButton } from '../ui/IconButton';
import { Segmented } from '../ui/Segmented';
import { SeekBar } from './SeekBar';
import { SpeedButton } from './SpeedButton';
import { Transport } from './Transport';

const MODES = ['en', 'both', 'zh'] as const;

interface Props {
  playback: Playback | undefined;
  lines: SubtitleLine[];
  durationMs: number;
}

export function PlayerControls({ playback, lines, durationMs }: Props) {
  const { t } = useTranslation();
  const { mode, setMode } = useSubtitleMode();
  const isRepeating = usePlaybackState(playback, ({ loop }) => loop !== undefined) ?? false;

  function goToLine(step: number, repeat: boolean): void {
    if (!playback) return;
    const line = lines[Math.max(0, lastStarted(lines, playback.state.positionMs) + step)];
    if (line) playback.seek(line.startMs, repeat ? line : undefined);
  }

  return (
    <View style={styles.controls}>
      <SeekBar playback={playback} endMs={durationMs} />
      <Transport
        playback={playback}
        before={
          <IconButton
            icon="play-skip-back"
            label={t('player.previousLine')}
            onPress={() => goToLine(-1, isRepeating)}
          />
        }
        after={
          <IconButton
            icon="play-skip-forward"
            label={t('player.nextLine')}
            onPress={() => goToLine(1, isRepeating)}
          />
        }
      />
      <View style={styles.options}>
        <SpeedButton playback={playback} />
        <View style={styles.modes}>
          <Segmented
            label={t('player.subtitles')}
            options={MODES.map((value) => ({ value, label: t(`player.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
        <IconButton
          icon="repeat"
          role="switch"
          aria-checked={isRepeating}
          label={t('player.repeatLine')}
          color={isRepeating ? colors.inverse : colors.text}
          onPress={() => (isRepeating ? playback?.stopRepeating() : goToLine(0, true))}
          style={[styles.repeat, isRepeating && styles.repeating]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -space.row },
  options: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  modes: { flex: 1 },
  repeat: { width: 56, borderRadius: radius.md, backgroundColor: colors.track },
  repeating: { backgroundColor: colors.primary },
});
