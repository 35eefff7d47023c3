import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { MAX_GLOSS_LENGTH, MAX_NOTE_LENGTH } from '@english-podcast/core/vocabulary/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../lib/theme';
import { useVocabulary } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { WordFacts } from './WordFacts';
import { WordPanel } from './WordPanel';

/** The word with its gloss and note. Every keystroke is saved, so no way of leaving loses one. */
export function EntryText({ entry }: { entry: VocabEntry }) {
  const { t } = useTranslation();
  const actions = useVocabulary((state) => state.actions);
  const cannotSave = useVocabulary((state) => state.cannotSave);
  const [glossBeforeEdit, setGlossBeforeEdit] = useState<string>();

  return (
    <>
      <WordPanel word={entry.word} phonetic={entry.phonetic}>
        {glossBeforeEdit === undefined ? (
          <View style={styles.gloss}>
            <Text testID="gloss" variant="strong" color={tones.blue.text} style={styles.meaning}>
              {entry.gloss}
            </Text>
            <IconButton
              icon="create-outline"
              color={tones.blue.strong}
              label={t('word.entry.editMeaning')}
              onPress={() => setGlossBeforeEdit(entry.gloss)}
            />
          </View>
        ) : (
          <TextField
            autoFocus
            multiline
            label={t('word.meaning')}
            maxLength={MAX_GLOSS_LENGTH}
            defaultValue={glossBeforeEdit}
            placeholder={glossBeforeEdit}
            onChangeText={(gloss) => actions?.edit(entry.id, { gloss: gloss.trim() || glossBeforeEdit })}
          />
        )}
        <WordFacts tags={entry.tags} forms={entry.forms} />
      </WordPanel>
      {cannotSave && <Banner tone="red" icon="warning-outline" message={t('common.cannotSave')} />}
      <View style={styles.note}>
        <TextField
          multiline
          label={t('book.note')}
          placeholder={t('word.entry.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={entry.note}
          onChangeText={(note) => actions?.edit(entry.id, { note })}
        />
        <Text variant="caption" color={colors.muted}>
          {t('word.entry.savedAsTyped')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gloss: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meaning: { flex: 1 },
  note: { gap: space.xs },
});
