import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { ListenButton } from '../ui/ListenButton';
import { Text } from '../ui/Text';

interface Props {
  word: string;
  phonetic?: string;
  audioUrl?: string;
  children?: ReactNode;
}

export function WordPanel({ word, phonetic, audioUrl, children }: Props) {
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
        <ListenButton url={audioUrl} text={word} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, backgroundColor: tones.blue.fill, borderRadius: radius.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
