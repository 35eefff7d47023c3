import type { TranscriptHit as Hit } from '@english-podcast/core/wire/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../lib/format';
import { colors, radius, space, tones } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function marked(text: string, marks: Hit['marksEn']) {
  let shownUpTo = 0;
  const parts = marks.flatMap(([markStart, end]) => {
    const start = Math.max(markStart, shownUpTo);
    if (end <= start) return [];
    const before = text.slice(shownUpTo, start);
    shownUpTo = end;
    return [
      before,
      <Text key={start} variant="small" style={styles.mark}>
        {text.slice(start, end)}
      </Text>,
    ];
  });
  return [...parts, text.slice(shownUpTo)];
}

export function TranscriptHit({ hit, onPress }: { hit: Hit; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.hit}>
      <Text variant="small">{marked(hit.textEn, hit.marksEn)}</Text>
      {hit.textZh ? (
        <Text variant="small" color={colors.muted}>
          {marked(hit.textZh, hit.marksZh)}
        </Text>
      ) : null}
      <View style={styles.moment}>
        <Icon name="play-circle" size={16} color={colors.primary} />
        <Text variant="caption" color={colors.primary}>
          {t('discover.search.playFrom', { time: formatClock(hit.startMs) })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hit: {
    gap: space.xs,
    padding: space.row,
    backgroundColor: colors.primaryTint,
    borderBottomLeftRadius: radius.md - 1,
    borderBottomRightRadius: radius.md - 1,
  },
  mark: { fontWeight: '700', backgroundColor: tones.amber.border },
  moment: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
