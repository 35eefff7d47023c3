import { draftFromDictionary, type WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { Glossary } from '@english-podcast/core/wire/dictionary';
import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { readTap } from '@english-podcast/core/words/tapped';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translationQuery } from '../../hooks/useSubtitles';
import { radius, space, tones } from '../../lib/theme';
import { getPreference } from '../../stores/activity';
import { showToast } from '../../stores/toast';
import { addWords } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { WordSheet } from './WordSheet';

interface Props {
  line: SubtitleLine;
  tokenIndex: number;
  glossary: Glossary;
  onClose(): void;
}

/** Gives a saved sentence its translation. Asked apart from the sheet's own query, which closing cancels. */
async function completeTranslation(line: SubtitleLine, draft: WordDraft): Promise<void> {
  if (draft.examples?.every(({ zh }) => zh)) return;
  const zh = await translationQuery(line)
    .queryFn(new AbortController())
    .catch(() => undefined);
  if (!zh) return;
  await addWords(
    [{ ...draft, examples: draft.examples?.map((example) => ({ ...example, zh })) }],
    'automatic',
  );
}

export function TappedWordSheet({ line, tokenIndex, glossary, onClose }: Props) {
  const { t } = useTranslation();
  const [showsPhrase, setShowsPhrase] = useState(false);
  const translation = useQuery({ ...translationQuery(line), enabled: !line.textZh });
  const tapped = readTap({ ...line, textZh: line.textZh || translation.data }, tokenIndex, glossary);

  const saveOnTap = useEffectEvent(async () => {
    if (!tapped?.word.entry.gloss || tapped.isName || !getPreference('saveOnTap')) return;
    const draft = draftFromDictionary(tapped.phrase ?? tapped.word, 'video');
    setShowsPhrase(Boolean(tapped.phrase));
    const result = await addWords([draft], 'automatic');
    if (result?.added.length) {
      const undo = { label: t('common.undo'), onPress: result.undo };
      showToast({ message: t('book.added', { word: draft.word }), actions: [undo] });
    }
    await completeTranslation(line, draft);
  });
  useEffect(() => void saveOnTap(), [line.id, tokenIndex]);

  function translationNote() {
    if (line.zhByMachine || (!line.textZh && translation.data)) return t('player.byMachine');
    if (!line.textZh) return t(translation.isError ? 'player.translationUnavailable' : 'player.translating');
  }

  if (!tapped) return null;
  const [shown, offered] =
    showsPhrase && tapped.phrase ? [tapped.phrase, tapped.word] : [tapped.word, tapped.phrase];
  return (
    <WordSheet
      word={shown}
      source="video"
      translationNote={translationNote()}
      onSaved={(draft) => void completeTranslation(line, draft)}
      onClose={onClose}
    >
      {tapped.isName && <Banner tone="grey" icon="person-outline" message={t('word.isName')} />}
      {offered && (
        <ListRow
          title={t(showsPhrase ? 'word.wordAlone' : 'word.partOfPhrase', { word: offered.entry.headword })}
          caption={offered.entry.senses[offered.sense ?? 0]?.zh}
          onPress={() => setShowsPhrase(!showsPhrase)}
          style={styles.offer}
        />
      )}
    </WordSheet>
  );
}

const styles = StyleSheet.create({
  offer: {
    padding: space.row,
    backgroundColor: tones.purple.fill,
    borderColor: tones.purple.border,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
