import { FREE_WORD_CAP } from '@english-podcast/core/vocabulary/limits';
import { reportImport } from '@english-podcast/core/wordlists/report';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBook } from '../../hooks/useBook';
import type { ChosenList } from '../../hooks/useWordListFile';
import { space } from '../../lib/theme';
import { useIsPro } from '../../stores/entitlement';
import { showToast } from '../../stores/toast';
import { addWords } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatTile, StatTiles } from '../ui/StatTile';
import { WordCapBanner } from '../word/WordCapBanner';
import { ImportDetails } from './ImportDetails';

export function ImportPreview({ list, onCancel }: { list: ChosenList; onCancel(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { words, actions } = useBook();
  const isPro = useIsPro();
  // Removed words come back only when the learner asks for them, which makes it an add by hand.
  const [mode, setMode] = useState<'import' | 'hand'>('import');
  const [isSaving, setSaving] = useState(false);
  const drafts = useMemo(() => list.rows.map(({ draft }) => draft), [list]);
  const report = useMemo(
    () => reportImport(list, actions?.preview(drafts, mode) ?? []),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the preview reads the book and the tier itself
    [list, drafts, mode, actions, words, isPro],
  );
  const { added, merged, skippedCount, skipped } = report;
  const capped = skipped.get('capped')?.length ?? 0;
  const removed = (skipped.get('deleted')?.length ?? 0) + (skipped.get('known')?.length ?? 0);

  async function save() {
    setSaving(true);
    const result = await addWords(drafts, mode);
    if (!result) return setSaving(false);
    const message = t('wordLists.imported', { added: added.length, merged, skipped: skippedCount });
    showToast({
      message,
      actions: added.length > 0 ? [{ label: t('common.undo'), onPress: result.undo }] : undefined,
    });
    navigation.goBack();
  }

  const footer = (
    <View style={styles.row}>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      <Button
        label={t('wordLists.preview.confirm', { count: added.length + merged })}
        disabled={added.length + merged === 0}
        isBusy={isSaving}
        onPress={() => void save()}
        style={styles.confirm}
      />
    </View>
  );
  return (
    <Screen
      title={t('wordLists.preview.title')}
      subtitle={`${t(`wordLists.formats.${list.format}`)} · ${list.name}`}
      footer={footer}
    >
      <StatTiles>
        <StatTile
          tone="green"
          testID="import-added"
          value={added.length}
          label={t('wordLists.preview.added')}
        />
        <StatTile tone="blue" testID="import-merged" value={merged} label={t('wordLists.preview.merged')} />
        <StatTile
          tone="grey"
          testID="import-skipped"
          value={skippedCount}
          label={t('wordLists.preview.skipped')}
        />
      </StatTiles>
      {capped > 0 && (
        <WordCapBanner message={t('wordLists.preview.capped', { count: capped, cap: FREE_WORD_CAP })} />
      )}
      {removed > 0 && (
        <Banner
          tone="indigo"
          icon="arrow-undo-outline"
          message={t('wordLists.preview.removed', { count: removed })}
          action={{ label: t('wordLists.preview.bringBack'), onPress: () => setMode('hand') }}
        />
      )}
      {merged > 0 && (
        <Banner tone="blue" icon="git-merge-outline" message={t('wordLists.preview.mergedHint')} />
      )}
      <ImportDetails report={report} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  confirm: { flex: 1 },
});
