import type { WordDraft } from '@english-podcast/core/vocabulary/draft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayTime } from '../../hooks/useBook';
import { useSavedEntry } from '../../hooks/useSavedEntry';
import { useAddByHand } from '../../hooks/useWordActions';
import { colors, space } from '../../lib/theme';
import { showToast } from '../../stores/toast';
import { addWords, useVocabulary } from '../../stores/vocabulary';
import { DueLabel } from '../book/DueLabel';
import { StageBar } from '../book/StageBar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  draft: WordDraft;
  onSaved?(draft: WordDraft): void;
  onClose(): void;
}

/** The Word sheet's footer: where the word stands in the book, and what can be done about it. */
export function SaveActions({ draft, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const now = useDayTime();
  const addByHand = useAddByHand();
  const entry = useSavedEntry(draft.word);
  const saved = entry?.deleted ? undefined : entry;
  const isNewSentence = draft.examples?.some(({ en }) => !saved?.examples.some((held) => held.en === en));

  async function add() {
    const outcome = await addByHand(draft, onClose);
    if (outcome?.status !== 'added' && outcome?.status !== 'merged') return;
    onSaved?.(draft);
    onClose();
  }

  async function addSentence() {
    await addWords([draft], 'hand');
    showToast({ message: t('word.sentenceAdded', { word: draft.word }) });
    onSaved?.(draft);
    onClose();
  }

  function markKnown() {
    const removal = useVocabulary.getState().actions?.markKnown(draft);
    if (!removal) return showToast({ message: t('common.unreadable.title') });
    const undo = { label: t('common.undo'), onPress: removal.undo };
    showToast({ message: t('book.removed.known', { word: draft.word }), actions: [undo] });
    onClose();
  }

  function mainAction() {
    if (!saved)
      return { label: t('book.add.submit'), icon: 'add' as const, onPress: add, disabled: !draft.gloss };
    if (isNewSentence) return { label: t('word.addSentence'), icon: 'add' as const, onPress: addSentence };
    return { label: t('common.done'), onPress: onClose };
  }

  return (
    <>
      {(saved || entry?.known) && (
        <View style={styles.status}>
          <Icon name="checkmark-circle" size={18} color={colors.success} />
          <Text variant="label" color={colors.success} style={styles.standing}>
            {t(saved ? 'book.add.saved' : 'word.markedKnown')}
          </Text>
          {saved && <DueLabel dueAt={saved.dueAt} now={now} />}
          {saved && <StageBar stage={saved.stage} />}
        </View>
      )}
      <View style={styles.buttons}>
        {!entry?.known && (
          <Button variant="outline" label={t('word.know')} onPress={markKnown} style={styles.other} />
        )}
        <Button {...mainAction()} style={styles.main} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  standing: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 4, maxWidth: '100%' },
});
