import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Text } from '../ui/Text';
import { DueLabel } from './DueLabel';
import { StageBar } from './StageBar';

/** Only the row's innermost parts read it, so that giving a row another entry redraws no more than them. */
export const RowEntry = createContext<VocabEntry | undefined>(undefined);

function Field({ name }: { name: 'word' | 'gloss' }) {
  return use(RowEntry)?.[name];
}

function Phonetic() {
  const phonetic = use(RowEntry)?.phonetic;
  return phonetic && `  /${phonetic}/`;
}

function Schedule({ now }: { now: number }) {
  const entry = use(RowEntry);
  if (!entry) return null;
  return (
    <>
      <DueLabel dueAt={entry.dueAt} now={now} />
      <StageBar stage={entry.stage} />
    </>
  );
}

export function BookRowContent({ now }: { now: number }) {
  return (
    <>
      <View style={styles.words}>
        <Text variant="title" numberOfLines={1} testID="book-word">
          <Field name="word" />
          <Text variant="small" color={colors.muted}>
            <Phonetic />
          </Text>
        </Text>
        <Text variant="small" color={colors.muted} numberOfLines={1}>
          <Field name="gloss" />
        </Text>
      </View>
      <View style={styles.schedule}>
        <Schedule now={now} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  schedule: { alignItems: 'flex-end', gap: space.sm },
});
