import { WORD_SOURCES } from '@english-podcast/core/vocabulary/entry';
import { BOOK_ORDERS } from '@english-podcast/core/vocabulary/search';
import type { ExamTag } from '@english-podcast/core/wire/dictionary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookView } from '../../hooks/useBookView';
import { space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const EXAM_TAGS: ExamTag[] = ['zk', 'gk', 'cet4', 'cet6', 'ky', 'ielts', 'toefl', 'gre'];

interface ChoicesProps<Value> {
  title: string;
  values: readonly Value[];
  chosen: Value | undefined;
  labelOf(value: Value): string;
  onChange(value: Value | undefined): void;
}

function Choices<Value extends string>({ title, values, chosen, labelOf, onChange }: ChoicesProps<Value>) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label">{title}</Text>
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            label={labelOf(value)}
            selected={value === chosen}
            onPress={() => onChange(value === chosen ? undefined : value)}
          />
        ))}
      </View>
    </View>
  );
}

export function ArrangeSheet({ view, onClose }: { view: BookView; onClose(): void }) {
  const { t } = useTranslation();
  const { entries, order, setOrder, filter, setFilter } = view;
  return (
    <Sheet
      title={t('book.arrange')}
      onClose={onClose}
      footer={<Button label={t('book.show', { count: entries.length })} onPress={onClose} />}
    >
      <View style={styles.order}>
        <Text variant="label">{t('book.sortBy')}</Text>
        <Segmented
          label={t('book.sortBy')}
          options={BOOK_ORDERS.map((value) => ({ value, label: t(`book.orders.${value}`) }))}
          value={order}
          onChange={(chosen) => setOrder(chosen)}
        />
      </View>
      <Choices
        title={t('book.exam')}
        values={EXAM_TAGS}
        chosen={filter.tag}
        labelOf={(tag) => t(`book.tags.${tag}`)}
        onChange={(tag) => setFilter({ ...filter, tag })}
      />
      <Choices
        title={t('book.source')}
        values={WORD_SOURCES}
        chosen={filter.source}
        labelOf={(source) => t(`book.sources.${source}`)}
        onChange={(source) => setFilter({ ...filter, source })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  order: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
