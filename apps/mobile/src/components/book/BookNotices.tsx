import { FREE_WORD_CAP } from '@english-podcast/core/vocabulary/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { useIsPro } from '../../stores/entitlement';
import { useVocabulary } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';
import { WordCapBanner } from '../word/WordCapBanner';

/** The cap is mentioned only when it is near. */
const NEAR_FREE_CAP = FREE_WORD_CAP - 5;

export function BookNotices() {
  const { t } = useTranslation();
  const count = useVocabulary(({ words }) => words.length);
  const cannotSave = useVocabulary((state) => state.cannotSave);
  const isDamaged = useVocabulary((state) => state.isDamaged);
  const isNearCap = !useIsPro() && count >= NEAR_FREE_CAP;
  if (!cannotSave && !isDamaged && !isNearCap) return null;

  return (
    <View style={styles.notices}>
      {cannotSave && <Banner tone="red" icon="warning-outline" message={t('common.cannotSave')} />}
      {isDamaged && <Banner tone="amber" icon="warning-outline" message={t('book.damaged')} />}
      {isNearCap && (
        <WordCapBanner
          message={
            count > FREE_WORD_CAP ? t('book.overFreeCap') : t('book.freeRoom', { count, cap: FREE_WORD_CAP })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingTop: space.row, paddingHorizontal: space.md },
});
