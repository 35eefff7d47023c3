import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { formatClock } from '../../lib/format';
import { colors, radius, space, TOUCH_TARGET } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Text } from '../ui/Text';

const STEP_MS = 5000;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const THUMB = 14;

interface Props {
  playback: Playback | undefined;
  /** The stretch of the media that the bar stands for. */
  startMs?: number;
  endMs: number;
}

export function SeekBar({ playback, startMs = 0, endMs }: Props) {
  const { t } = useTranslation();
  const lengthMs = Math.max(1, endMs - startMs);
  const playedMs = usePlaybackState(
    playback,
    ({ positionMs }) => Math.floor((positionMs - startMs) / 1000) * 1000,
  );
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number>();
  const shownMs = Math.min(lengthMs, Math.max(0, draggedMs ?? playedMs ?? 0));
  const percent = `${(shownMs / lengthMs) * 100}%` as const;

  const timeUnder = ({ nativeEvent }: GestureResponderEvent) =>
    Math.round(Math.min(1, Math.max(0, nativeEvent.locationX / width)) * lengthMs);

  const step = (direction: number | undefined) =>
    direction && playback?.seek(startMs + shownMs + direction * STEP_MS);
  // Only a browser reports keys.
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => step(KEY_STEPS[key]) };

  return (
    <View style={styles.row}>
      <Text variant="caption" color={colors.muted} style={styles.clock}>
        {formatClock(shownMs)}
      </Text>
      <View
        accessible
        tabIndex={0}
        {...(arrowKeys as object)}
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(lengthMs / 1000)}
        aria-valuenow={Math.round(shownMs / 1000)}
        aria-valuetext={formatClock(shownMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) => setDraggedMs(timeUnder(event))}
        onResponderTerminate={() => setDraggedMs(undefined)}
        onResponderRelease={(event) => {
          playback?.seek(startMs + timeUnder(event));
          setDraggedMs(undefined);
        }}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: percent }]} />
          <View style={[styles.thumb, { left: percent }]} />
        </View>
      </View>
      <Text variant="caption" color={colors.muted} style={styles.clock}>
        {formatClock(lengthMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  clock: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  played: { height: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
