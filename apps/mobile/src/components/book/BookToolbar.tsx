import { PROGRESS_FILTERS } from '@english-podcast/core/vocabulary/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { BookView } from '../../hooks/useBookView';
import { colors, space, TOUCH_TARGET } from '../../lib/theme';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { ArrangeSheet } from './ArrangeSheet';

export function BookToolbar({ view }: { view: BookView }) {
  const { t } = useTranslation();
  const [isArranging, setArranging] = useState(false);
  const { query, setQuery, filter, setFilter } = view;
  const { tag, source } = filter;

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <TextField
            hideLabel
            icon="search"
            label={t('book.search')}
            placeholder={t('book.searchHint')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            returnKeyType="search"
            style={styles.input}
          />
          {query !== '' && (
            <IconButton
              icon="close-circle"
              size={20}
              color={colors.inputBorder}
              label={t('book.clearSearch')}
              onPress={() => setQuery('')}
              style={styles.clear}
            />
          )}
        </View>
        <IconButton
          icon="options-outline"
          color={tag || source ? colors.primary : colors.text}
          label={t('book.arrange')}
          onPress={() => setArranging(true)}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {tag && (
          <Chip
            selected
            icon="close"
            label={t(`book.tags.${tag}`)}
            onPress={() => setFilter({ ...filter, tag: undefined })}
          />
        )}
        {source && (
          <Chip
            selected
            icon="close"
            label={t(`book.sources.${source}`)}
            onPress={() => setFilter({ ...filter, source: undefined })}
          />
        )}
        {[undefined, ...PROGRESS_FILTERS].map((progress) => (
          <Chip
            key={progress ?? 'all'}
            label={progress ? t(`book.progress.${progress}`) : t('book.all')}
            selected={filter.progress === progress}
            onPress={() => setFilter({ ...filter, progress })}
          />
        ))}
      </ScrollView>
      {isArranging && <ArrangeSheet view={view} onClose={() => setArranging(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: space.xs,
    paddingTop: space.row,
    paddingBottom: space.xs,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  search: { flex: 1 },
  input: { minHeight: TOUCH_TARGET, paddingVertical: space.sm, paddingRight: space.lg },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
