import type { SubtitleLine, Token } from '@english-podcast/core/wire/subtitles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span, View } from 'react-native';
import { useStore } from 'zustand';
import type { Karaoke } from '../../hooks/useKaraoke';
import type { SubtitleMode } from '../../hooks/useSubtitleMode';
import { useWordMarks, type WordMark } from '../../hooks/useWordMarks';
import { formatClock } from '../../lib/format';
import { colors, radius, space, tones } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LockedTranslation, Translation } from './Translation';

export interface LineActions {
  onWord(line: SubtitleLine, tokenIndex: number): void;
  onPlayFrom(line: SubtitleLine): void;
}

interface WordProps extends Pick<LineActions, 'onWord'> {
  line: SubtitleLine;
  token: Token;
  index: number;
  mark: WordMark;
  isLit: boolean;
}

const Word = memo(function Word({ line, token, index, mark, isLit, onWord }: WordProps) {
  return (
    <Span
      testID={isLit ? 'lit-word' : mark && `${mark}-word`}
      onPress={token.lemma === null ? undefined : () => onWord(line, index)}
      style={[mark && styles[mark], isLit && styles.lit]}
    >
      {token.text}
    </Span>
  );
});

interface Props extends LineActions {
  line: SubtitleLine;
  karaoke: Karaoke;
  mode: SubtitleMode;
  isPro: boolean;
}

const endOf = (token: Token | undefined) => (token ? token.start + token.text.length : 0);

export const SubtitleRow = memo(function SubtitleRow({
  line,
  karaoke,
  mode,
  isPro,
  onWord,
  onPlayFrom,
}: Props) {
  const { t } = useTranslation();
  const isActive = useStore(karaoke, (now) => now.isSpoken && now.line === line.index);
  const litWord = useStore(karaoke, (now) => (isPro && now.line === line.index ? now.word : -1));
  const { textEn, tokens } = line;
  const marks = useWordMarks(tokens);
  const time = formatClock(line.startMs);

  return (
    <View testID={isActive ? 'active-line' : 'line'} style={[styles.row, isActive && styles.active]}>
      <Touchable
        aria-label={t('player.playFrom', { time })}
        onPress={() => onPlayFrom(line)}
        style={styles.time}
      >
        <Text variant="caption" color={isActive ? colors.primary : colors.muted} maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
      </Touchable>
      <View style={styles.words}>
        {mode !== 'zh' && (
          <Text variant="reading" color={isActive ? colors.text : colors.muted}>
            {tokens.flatMap((token, index) => [
              textEn.slice(endOf(tokens[index - 1]), token.start),
              <Word
                key={index}
                line={line}
                token={token}
                index={index}
                mark={marks[index]}
                isLit={index === litWord}
                onWord={onWord}
              />,
            ])}
            {textEn.slice(endOf(tokens.at(-1)))}
          </Text>
        )}
        {mode !== 'en' &&
          (isPro ? <Translation line={line} isAlone={mode === 'zh'} /> : <LockedTranslation />)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderLeftWidth: 4, borderLeftColor: colors.clear },
  active: { backgroundColor: colors.primaryTint, borderLeftColor: colors.primary },
  time: { alignItems: 'center', paddingTop: space.md + 2, paddingHorizontal: space.xs },
  words: { flex: 1, gap: 2, paddingVertical: space.row, paddingRight: space.md },
  lit: { color: colors.inverse, backgroundColor: colors.primary, borderRadius: radius.xs },
  saved: { color: tones.blue.text, textDecorationLine: 'underline' },
  due: { color: tones.amber.text, backgroundColor: tones.amber.border, textDecorationLine: 'underline' },
});
