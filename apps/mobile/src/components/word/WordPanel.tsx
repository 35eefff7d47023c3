import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { pronounce } from '../../services/sound';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  word: string;
  phonetic: string;
  children?: ReactNode;
}

export function WordPanel({ word, phonetic, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text
            testID="headword"
            variant={word.length > 14 ? 'heading' : 'display'}
            color={tones.blue.strong}
          >
            {word}
          </Text>
          {phonetic ? <Text color={colors.muted}>{`/${phonetic}/`}</Text> : null}
        </View>
        <IconButton
          icon="volume-high"
          color={colors.inverse}
          label={t('word.pronounce', { word })}
          onPress={() => void pronounce(word)}
          style={styles.speaker}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, backgroundColor: tones.blue.fill, borderRadius: radius.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  speaker: { backgroundColor: tones.blue.strong },
});
