import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useKaraoke } from '../../hooks/useKaraoke';
import type { SubtitleMode } from '../../hooks/useSubtitleMode';
import { LONG_LIST } from '../../lib/lists';
import { mayAnimate } from '../../lib/motion';
import { colors, radius, shadows, space } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { type LineActions, SubtitleRow } from './SubtitleRow';

/** How far down the list the active line rests, so that the one before it stays in view. */
const RESTING_PLACE = 0.3;
const NEARBY_LINES = 3;
const DRAG_POINTS = 10;

interface Props extends Pick<LineActions, 'onWord'> {
  playback: Playback | undefined;
  lines: SubtitleLine[];
  mode: SubtitleMode;
  isPro: boolean;
  header: ReactElement | null;
}

export const SubtitleList = memo(function SubtitleList({
  playback,
  lines,
  mode,
  isPro,
  header,
  onWord,
}: Props) {
  const { t } = useTranslation();
  const karaoke = useKaraoke(playback, lines);
  const list = useRef<FlashListRef<SubtitleLine>>(null);
  // A line of large text can fill the list, and must then show from its start.
  const viewPosition = useIsLargeText() ? 0 : RESTING_PLACE;
  const touchStartY = useRef(0);
  const [hasLoaded, setLoaded] = useState(false);
  const [isFollowing, setFollowing] = useState(true);

  useEffect(() => {
    if (!isFollowing || !hasLoaded) return;
    let hasStopped = false;
    const scrollToActive = (animated: boolean) => {
      if (hasStopped) return;
      const index = Math.min(karaoke.getState().line, lines.length - 1);
      if (index > 0) return list.current?.scrollToIndex({ index, animated, viewPosition });
      return list.current?.scrollToTop({ animated });
    };
    // A long jump lands by estimated heights, so it is made again once its rows have been measured.
    const jump = () => void Promise.resolve(scrollToActive(false)).then(() => scrollToActive(false));
    jump();
    const unsubscribe = karaoke.subscribe(({ line }, before) => {
      if (Math.abs(line - before.line) > NEARBY_LINES) jump();
      else if (line !== before.line) void scrollToActive(mayAnimate());
    });
    return () => {
      hasStopped = true;
      unsubscribe();
    };
  }, [karaoke, isFollowing, hasLoaded, mode, lines.length, viewPosition]);

  const onPlayFrom = useCallback(
    (line: SubtitleLine) => {
      playback?.seek(line.startMs, playback.state.loop && line);
      playback?.play();
      setFollowing(true);
    },
    [playback],
  );

  const renderItem = useCallback(
    ({ item }: { item: SubtitleLine }) => (
      <SubtitleRow line={item} {...{ karaoke, mode, isPro, onWord, onPlayFrom }} />
    ),
    [karaoke, mode, isPro, onWord, onPlayFrom],
  );

  const stopFollowing = () => setFollowing(false);
  // A browser reports no scroll drags, only touches and the wheel.
  const handScrolling = { onScrollBeginDrag: stopFollowing, onWheel: stopFollowing };

  return (
    <View
      testID="subtitles"
      style={styles.frame}
      onTouchStart={({ nativeEvent }) => (touchStartY.current = nativeEvent.touches[0]?.pageY ?? 0)}
      onTouchMove={({ nativeEvent }) =>
        Math.abs((nativeEvent.touches[0]?.pageY ?? 0) - touchStartY.current) > DRAG_POINTS && stopFollowing()
      }
    >
      <FlashList
        {...LONG_LIST}
        ref={list}
        data={lines}
        renderItem={renderItem}
        ListHeaderComponent={header}
        onLoad={() => setLoaded(true)}
        {...handScrolling}
      />
      {!isFollowing && (
        <Bar style={styles.place}>
          {' '}
          <Button
            compact
            variant="outline"
            icon="locate"
            label={t('player.follow')}
            onPress={() => setFollowing(true)}
            style={styles.follow}
          />
        </Bar>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
  place: { position: 'absolute', bottom: space.row, alignSelf: 'center' },
  follow: {
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
});
