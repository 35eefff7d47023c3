import { type BookFilter, PROGRESS_FILTERS } from '@english-podcast/core/vocabulary/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../lib/theme';
import { Chip } from '../ui/Chip';

interface Props {
  filter: BookFilter;
  onChange(filter: BookFilter): void;
}

export const FilterChips = memo(function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { tag, source } = filter;
  const change = (part: BookFilter) => () => onChange({ ...filter, ...part });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {tag && (
        <Chip selected icon="close" label={t(`book.tags.${tag}`)} onPress={change({ tag: undefined })} />
      )}
      {source && (
        <Chip
          selected
          icon="close"
          label={t(`book.sources.${source}`)}
          onPress={change({ source: undefined })}
        />
      )}
      {[undefined, ...PROGRESS_FILTERS].map((progress) => (
        <Chip
          key={progress ?? 'all'}
          label={progress ? t(`book.progress.${progress}`) : t('book.all')}
          selected={filter.progress === progress}
          onPress={change({ progress })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ chips: { gap: space.sm, paddingHorizontal: space.md } });
