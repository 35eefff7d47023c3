import type { AddOutcome } from '@english-podcast/core/vocabulary/add';
import type { WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../stores/toast';
import { addWords, useVocabulary } from '../stores/vocabulary';

/**
 * Adds a word that the learner asked for, and says what happened: a toast with undo, or the Paywall.
 * `beforePaywall` closes whatever covers the navigator.
 */
export function useAddByHand(): (
  draft: WordDraft,
  beforePaywall?: () => void,
) => Promise<AddOutcome | undefined> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCallback(
    async (draft, beforePaywall) => {
      const result = await addWords([draft], 'hand');
      const outcome = result?.outcomes[0];
      const { word } = draft;
      if (!outcome) {
        showToast({ message: t('common.unreadable.title') });
      } else if (outcome.status === 'capped') {
        beforePaywall?.();
        navigation.navigate('Paywall', { reason: 'words' });
      } else if (outcome.status === 'added') {
        const undo = { label: t('common.undo'), onPress: result.undo };
        showToast({ message: t('book.added', { word }), actions: [undo] });
      } else if (outcome.status === 'merged') {
        showToast({ message: t('book.alreadySaved', { word }) });
      } else {
        showToast({ message: `${word}: ${t(`book.skipReasons.${outcome.reason}`)}` });
      }
      return outcome;
    },
    [navigation, t],
  );
}

/** Deletes a word, or marks it as known, with a toast that can undo it. */
export function useRemoveWord(): (entry: VocabEntry, as: 'deleted' | 'known') => void {
  const { t } = useTranslation();
  return useCallback(
    ({ id, word }, as) => {
      const removal = useVocabulary.getState().actions?.remove(id, as);
      if (!removal) return;
      const onPress = () => {
        if (!removal.undo()) showToast({ message: t('book.noRoomToRestore', { word }) });
      };
      showToast({
        message: t(`book.removed.${as}`, { word }),
        actions: [{ label: t('common.undo'), onPress }],
      });
    },
    [t],
  );
}
