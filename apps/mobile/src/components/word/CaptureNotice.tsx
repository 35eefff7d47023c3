import type { WordSource } from '@english-podcast/core/vocabulary/entry';
import { FREE_WORD_CAP } from '@english-podcast/core/vocabulary/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { radius, space, tones } from '../../lib/theme';
import { dismissCapture, useCapture } from '../../stores/capture';
import { useIsPro } from '../../stores/entitlement';
import { showToast } from '../../stores/toast';
import { useVocabulary } from '../../stores/vocabulary';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CapturedSheet } from './CapturedSheet';
import { WordCapBanner } from './WordCapBanner';

/** Says what `captureWords` last did for this source, until it is closed or its screen is left. */
export function CaptureNotice({ source, style }: { source: WordSource; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [isOpen, setOpen] = useState(false);
  const capture = useCapture((state) => (state.capture?.source === source ? state.capture : undefined));
  const entries = useVocabulary(
    useShallow(({ book }) => capture?.added.flatMap(({ id }) => book?.get(id) ?? []) ?? []),
  );
  useEffect(() => () => dismissCapture(source), [source]);

  const kept = entries.filter((entry) => !entry.deleted);
  const capped = isPro ? 0 : (capture?.capped ?? 0);
  if (!capture || (kept.length + capped === 0 && !isOpen)) return null;

  const undo = () => {
    capture.undo();
    dismissCapture(source);
    showToast({ message: t('word.capture.undone') });
  };
  return (
    <View style={[styles.notices, style]}>
      {kept.length > 0 && (
        <View role="status" style={styles.added}>
          <View style={styles.head}>
            <Icon name="sparkles" color={tones.green.strong} />
            <Text variant="label" color={tones.green.text} style={styles.title}>
              {t('word.capture.added', { count: kept.length })}
            </Text>
            <IconButton
              icon="close"
              size={18}
              label={t('word.capture.dismiss')}
              onPress={() => dismissCapture(source)}
            />
          </View>
          <Text variant="strong" numberOfLines={2} style={styles.words}>
            {kept.map((entry) => entry.word).join(' · ')}
          </Text>
          <View style={styles.actions}>
            <Button variant="text" compact label={t('common.undo')} onPress={undo} />
            <Button variant="text" compact label={t('word.capture.see')} onPress={() => setOpen(true)} />
          </View>
        </View>
      )}
      {capped > 0 && (
        <WordCapBanner message={t('word.capture.capped', { count: capped, cap: FREE_WORD_CAP })} />
      )}
      {isOpen && <CapturedSheet entries={entries} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
  added: {
    paddingLeft: space.row,
    backgroundColor: tones.green.fill,
    borderColor: tones.green.border,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { paddingRight: space.row },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
