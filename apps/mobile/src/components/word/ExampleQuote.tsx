import type { Example } from '@english-podcast/core/wire/subtitles';
import { splitAtForm } from '@english-podcast/core/words/sentence';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { Text } from '../ui/Text';

const BLANK = '______';

interface Props {
  example: Pick<Example, 'en' | 'zh' | 'form'>;
  /** Leaves a gap wherever the sentence says the word. */
  hidesForm?: boolean;
  children?: ReactNode;
}

export function ExampleQuote({ example: { en, zh, form }, hidesForm, children }: Props) {
  return (
    <View style={styles.quote}>
      <Text variant={hidesForm ? 'reading' : 'body'}>
        {splitAtForm(en, form).map(({ text, isForm }, index) =>
          isForm ? (
            <Text key={index} variant={hidesForm ? 'title' : 'strong'} color={colors.primary}>
              {hidesForm ? BLANK : text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {zh ? (
        <Text variant="small" color={colors.muted}>
          {zh}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: space.xs,
    padding: space.row,
    backgroundColor: colors.page,
    borderLeftColor: tones.blue.strong,
    borderLeftWidth: 4,
    borderRadius: radius.sm,
  },
});
