import { type Fit, fitOf } from '@english-podcast/core/catalog/fit';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { space, type Tone, TOUCH_TARGET } from '../../lib/theme';
import type { ListedVideo } from '../../services/videoCache';
import { Pill } from '../ui/Pill';

export const FIT_TONES: Record<Fit, Tone> = {
  easy: 'blue',
  justRight: 'green',
  stretch: 'purple',
  hard: 'red',
};

/** The level and the personal labels. It leaves room at its right for the details button. */
export function VideoLabels({ video, t }: { video: ListedVideo; t: TFunction }) {
  const { knownPercent, dueCount } = video.forMe;
  const fit = fitOf(knownPercent);
  if (video.isUnavailable) {
    return (
      <View style={styles.labels}>
        <Pill tone="red" icon="alert-circle" label={t('discover.video.unavailable')} />
      </View>
    );
  }
  return (
    <View style={styles.labels}>
      <Pill label={video.level} />
      <Pill tone={FIT_TONES[fit]} label={t(`discover.fit.${fit}`, { percent: knownPercent })} />
      {dueCount > 0 && <Pill tone="amber" label={t('discover.video.due', { count: dueCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingRight: TOUCH_TARGET - space.row },
});
