import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FreePatternNotice } from '../components/patterns/FreePatternNotice';
import { PatternRow } from '../components/patterns/PatternRow';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Loaded } from '../components/ui/StateView';
import { usePatterns } from '../hooks/usePatterns';
import { LONG_LIST } from '../lib/lists';
import { space } from '../lib/theme';
import { useIsPro } from '../stores/entitlement';

export function PatternsScreen() {
  const { t } = useTranslation();
  const query = usePatterns();
  const isPro = useIsPro();
  const refresh = { label: t('common.refresh'), onPress: () => void query.refetch() };
  return (
    <Screen
      title={t('patterns.title')}
      subtitle={query.data && t('patterns.count', { count: query.data.length })}
      scrolls={false}
    >
      <Loaded query={query}>
        {(patterns) => (
          <FlashList
            {...LONG_LIST}
            data={patterns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <PatternRow pattern={item} />
              </View>
            )}
            ListHeaderComponent={isPro ? null : <FreePatternNotice />}
            ListHeaderComponentStyle={styles.item}
            ListEmptyComponent={
              <EmptyState icon="chatbubbles-outline" title={t('patterns.empty')} action={refresh} />
            }
            contentContainerStyle={styles.list}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md },
  item: { paddingBottom: space.sm },
});
