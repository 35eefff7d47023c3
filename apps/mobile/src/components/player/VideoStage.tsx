import { useNavigation } from '@react-navigation/native';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { colors, space } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface Props {
  playback: Playback | undefined;
  isCapped: boolean;
  hasNoSource: boolean;
  onRetry(): void;
  /** Lies over the picture, where it takes no room from the subtitles. */
  children: ReactNode;
}

function Notice({ message, label, onPress }: { message: string; label: string; onPress(): void }) {
  return (
    <Bar style={[styles.cover, styles.notice]}>
      <Text role="alert" variant="strong" color={colors.inverse} centered>
        {message}
      </Text>
      <Button variant="outline" compact label={label} onPress={onPress} />
    </Bar>
  );
}

export function VideoStage({ playback, isCapped, hasNoSource, onRetry, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = usePlaybackState(playback, (state) => state.status) ?? 'loading';

  function overlay() {
    if (isCapped) {
      const upgrade = () => navigation.navigate('Paywall', { reason: 'episodes' });
      return <Notice message={t('paywall.reasons.episodes')} label={t('common.unlock')} onPress={upgrade} />;
    }
    if (hasNoSource || status === 'failed') {
      const message = t(isOnline ? 'player.cannotPlay' : 'player.needsNetwork');
      return <Notice message={message} label={t('common.retry')} onPress={onRetry} />;
    }
    const toggle = () => (playback?.state.isPlaying ? playback.pause() : playback?.play());
    return (
      <Pressable aria-hidden tabIndex={-1} onPress={toggle} style={styles.cover}>
        {status === 'loading' && <Spinner size="large" color={colors.inverse} />}
      </Pressable>
    );
  }

  return (
    <View style={styles.stage}>
      {playback && (
        <VideoView player={playback.player} nativeControls={false} playsInline style={styles.video} />
      )}
      {overlay()}
      <ScrollView style={styles.over}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', maxHeight: '42%', aspectRatio: 16 / 9, backgroundColor: colors.video },
  over: { position: 'absolute', right: 0, bottom: 0, left: 0, maxHeight: '100%' },
  video: { width: '100%', height: '100%' },
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  notice: { gap: space.row, padding: space.md, backgroundColor: colors.overlay },
});
