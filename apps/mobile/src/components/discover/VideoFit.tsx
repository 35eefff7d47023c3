import { fitOf, JUST_RIGHT_PERCENT } from '@english-podcast/core/catalog/fit';
import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { usePreference } from '../../stores/activity';
import { StatTile, StatTiles } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { FIT_TONES } from './VideoLabels';

export function VideoFit({ video: { forMe, wordsPerMinute } }: { video: VideoItem }) {
  const { t } = useTranslation();
  const level = t(`common.levels.${usePreference('level')}`);
  const dueWords = [...forMe.dueWords, ...(forMe.dueCount > forMe.dueWords.length ? ['…'] : [])];
  return (
    <View style={styles.fit}>
      <StatTiles>
        <StatTile
          tone={FIT_TONES[fitOf(forMe.knownPercent)]}
          value={`${forMe.knownPercent}%`}
          label={t('discover.details.known')}
        />
        <StatTile tone="amber" value={forMe.dueCount} label={t('discover.details.due')} />
        {wordsPerMinute !== null && (
          <StatTile tone="indigo" value={wordsPerMinute} label={t('discover.details.speed')} />
        )}
      </StatTiles>
      {dueWords.length > 0 && (
        <Text variant="label" color={colors.warning}>
          {t('discover.details.dueWords', { words: dueWords.join(', ') })}
        </Text>
      )}
      <Text variant="caption" color={colors.muted}>
        {t('discover.details.estimate', { level, ...JUST_RIGHT_PERCENT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fit: { gap: space.sm },
});
