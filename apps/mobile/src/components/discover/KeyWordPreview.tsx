import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyWordPreview } from '../../hooks/useKeyWordPreview';
import { colors, space } from '../../lib/theme';
import { pronounce } from '../../services/sound';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/StateView';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function KeyWordRow({ entry, sense = 0 }: Pick<KeyWord, 'entry' | 'sense'>) {
  const used = entry.senses[sense];
  return (
    <Touchable onPress={() => void pronounce(entry.headword)} style={styles.word}>
      <View style={styles.text}>
        <Text variant="strong">
          {entry.headword}
          <Text variant="small" color={colors.muted}>
            {entry.phonetic && `  /${entry.phonetic}/`}
          </Text>
        </Text>
        <Text variant="small" color={colors.muted} numberOfLines={2}>
          {used ? `${used.pos} ${used.zh}`.trim() : entry.gloss}
        </Text>
      </View>
      <Icon name="volume-medium-outline" color={colors.primary} />
    </Touchable>
  );
}

export function KeyWordPreview({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const query = useKeyWordPreview(videoId);
  return (
    <View>
      <Text role="heading" variant="strong" style={styles.heading}>
        {t('discover.details.keyWords')}
      </Text>
      <Loaded query={query}>
        {(words) =>
          words.length === 0 ? (
            <Text variant="small" color={colors.muted}>
              {t('discover.details.noKeyWords')}
            </Text>
          ) : (
            words.map(({ entry, sense }) => <KeyWordRow key={entry.headword} entry={entry} sense={sense} />)
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.xs },
  word: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
