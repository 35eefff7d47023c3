import { MAX_QUERY_LENGTH } from '@english-podcast/core/catalog/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../components/discover/FilterBar';
import { SearchResults } from '../components/discover/SearchResults';
import { VideoDetailsSheet } from '../components/discover/VideoDetailsSheet';
import { Bar } from '../components/ui/Bar';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/StateView';
import { TextField } from '../components/ui/TextField';
import { useSettled } from '../hooks/useSettled';
import { useVideoActions } from '../hooks/useVideoActions';
import { colors, space } from '../lib/theme';
import type { VideoFilters } from '../services/catalog';

export function VideoSearchScreen() {
  const { t } = useTranslation();
  const { actions, details } = useVideoActions();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<VideoFilters>({});
  const text = useSettled(typed.trim());

  return (
    <Screen title={t('discover.search.title')} scrolls={false}>
      <Bar>
        <View style={styles.field}>
          <TextField
            hideLabel
            autoFocus
            role="searchbox"
            icon="search"
            label={t('discover.search.field')}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            enterKeyHint="search"
            clearButtonMode="while-editing"
          />
        </View>
        <FilterBar filters={filters} onChange={setFilters} />
      </Bar>
      {text ? (
        <SearchResults
          key={JSON.stringify([text, filters])}
          text={text}
          filters={filters}
          actions={actions}
          onFilter={setFilters}
        />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('discover.search.intro.title')}
          hint={t('discover.search.intro.hint')}
        />
      )}
      {details && <VideoDetailsSheet {...details} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingTop: space.row, backgroundColor: colors.card },
});
