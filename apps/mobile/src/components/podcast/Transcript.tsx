import { lastStarted } from '@english-podcast/core/playback/karaoke';
import type { TranscriptLine } from '@english-podcast/core/wire/podcasts';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { mayAnimate } from '../../lib/motion';
import { colors, radius, space, tones } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The share of the list's height above the spoken line, so that the one before it stays in view. */
const RESTING_PLACE = 0.2;
const LEFT_ALONE_MS = 6000;

interface Props {
  playback: Playback | undefined;
  lines: TranscriptLine[];
  /** Follows the last line. */
  children: ReactNode;
}

export function Transcript({ playback, lines, children }: Props) {
  const spoken = usePlaybackState(playback, ({ positionMs }) => Math.max(0, lastStarted(lines, positionMs)));
  const list = useRef<ScrollView>(null);
  const handledAt = useRef(0);
  const height = useRef(0);
  const [tops, setTops] = useState<Record<number, number>>({});
  const top = tops[spoken ?? 0];

  useEffect(() => {
    if (top === undefined || Date.now() - handledAt.current < LEFT_ALONE_MS) return;
    list.current?.scrollTo({ y: Math.max(0, top - height.current * RESTING_PLACE), animated: mayAnimate() });
  }, [top]);

  const leaveAlone = () => (handledAt.current = Date.now());
  // A browser reports no scroll drags, only touches and the wheel.
  const handScrolling = { onScrollBeginDrag: leaveAlone, onTouchMove: leaveAlone, onWheel: leaveAlone };

  return (
    <ScrollView
      ref={list}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      {...handScrolling}
    >
      {lines.map(({ speaker, text, startMs }, index) => {
        const tone = tones[speaker === 'A' ? 'purple' : 'blue'];
        return (
          <Touchable
            key={text + index}
            testID={index === spoken ? 'spoken-line' : undefined}
            onLayout={({ nativeEvent: { layout } }) => setTops((known) => ({ ...known, [index]: layout.y }))}
            onPress={() => {
              playback?.seek(startMs);
              playback?.play();
            }}
            style={[styles.line, index === spoken && styles.spoken]}
          >
            <View style={[styles.speaker, { backgroundColor: tone.border }]}>
              <Text variant="caption" color={tone.text}>
                {speaker}
              </Text>
            </View>
            <Text variant="reading" color={index === spoken ? colors.text : colors.muted} style={styles.text}>
              {text}
            </Text>
          </Touchable>
        );
      })}
      <View style={styles.after}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.row,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  spoken: { backgroundColor: colors.primaryTint, borderColor: colors.primarySoft },
  speaker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
  after: { padding: space.sm },
});
