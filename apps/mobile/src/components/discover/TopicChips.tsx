import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/useCategories';
import { useLanguage } from '../../hooks/useLanguage';
import { mayAnimate } from '../../lib/motion';
import { colors, space } from '../../lib/theme';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import type { Topic } from './TopicVideos';

const ICONS: Record<Topic, IconName | undefined> = {
  all: undefined,
  entertainment: 'film-outline',
  psychology: 'heart-outline',
  ideas: 'bulb-outline',
  science: 'flask-outline',
  business: 'rocket-outline',
  tech: 'hardware-chip-outline',
};

/** Leaves the end of the chip before in sight. */
const CHOSEN_CHIP_INSET = 72;

export function TopicChips({ chosen, onChoose }: { chosen: Topic; onChoose(topic: Topic): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const row = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Topic, number>());
  const topics = [
    { id: 'all' as const, name: t('discover.allTopics') },
    ...useCategories().map(({ id, nameEn, nameZh }) => ({ id, name: language === 'zh' ? nameZh : nameEn })),
  ];

  function choose(topic: Topic) {
    onChoose(topic);
    row.current?.scrollTo({
      x: (offsets.current.get(topic) ?? 0) - CHOSEN_CHIP_INSET,
      animated: mayAnimate(),
    });
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {topics.map(({ id, name }) => (
        <View key={id} onLayout={({ nativeEvent }) => offsets.current.set(id, nativeEvent.layout.x)}>
          <Chip label={name} icon={ICONS[id]} selected={id === chosen} onPress={() => choose(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  chips: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
});
