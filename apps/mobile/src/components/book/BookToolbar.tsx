import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookView } from '../../hooks/useBookView';
import { colors, space, TOUCH_TARGET } from '../../lib/theme';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { ArrangeSheet } from './ArrangeSheet';
import { FilterChips } from './FilterChips';

export function BookToolbar({ view }: { view: BookView }) {
  const { t } = useTranslation();
  const [isArranging, setArranging] = useState(false);
  const { query, setQuery, filter, setFilter } = view;
  const { tag, source } = filter;
  const clear = useCallback(() => setQuery(''), [setQuery]);
  const arrange = useCallback(() => setArranging(true), []);

  return (
    <Bar style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <TextField
            hideLabel
            icon="search"
            label={t('book.search')}
            placeholder={t('book.searchHint')}
            value={query}
            onFocus={view.prepareSearch}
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
              onPress={clear}
              style={styles.clear}
            />
          )}
        </View>
        <IconButton
          icon="options-outline"
          color={tag || source ? colors.primary : colors.text}
          label={t('book.arrange')}
          onPress={arrange}
        />
      </View>
      <FilterChips filter={filter} onChange={setFilter} />
      {isArranging && <ArrangeSheet view={view} onClose={() => setArranging(false)} />}
    </Bar>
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
});
