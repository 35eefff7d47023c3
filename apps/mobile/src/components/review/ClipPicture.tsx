import { BlurView } from 'expo-blur';
import { type VideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../lib/theme';
import { Icon } from '../ui/Icon';

/** Of the picture's height: enough for a title in letters a third as tall as the picture. */
const BLUR_SHARE = 0.14;
const ANDROID_12 = 31;

interface Props {
  player: VideoPlayer;
  /** Captions and titles can stand anywhere in a picture and say the answer, so all of it is veiled. */
  isVeiled: boolean;
  height: number;
}

/** The blur filter does nothing on iOS, or on Android before 12, which has no blur at all. */
function Veil() {
  if (Platform.OS === 'ios')
    return <BlurView testID="clip-veil" intensity={100} tint="dark" style={StyleSheet.absoluteFill} />;
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_12) return null;
  return (
    <View testID="clip-veil" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name="headset-outline" size={36} color={colors.inverse} />
    </View>
  );
}

export function ClipPicture({ player, isVeiled, height }: Props) {
  const blur = { filter: `blur(${Math.round(height * BLUR_SHARE)}px)` };
  return (
    <>
      <View collapsable={false} style={[styles.whole, isVeiled && blur]}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          // Android's default surface is drawn apart from the views, out of the filter's reach.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          style={styles.whole}
        />
      </View>
      {isVeiled && <Veil />}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%', height: '100%' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.video },
});
