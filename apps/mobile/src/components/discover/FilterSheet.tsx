import { VIDEO_LENGTHS } from '@english-podcast/core/catalog/filters';
import { VIDEO_LEVELS, type VideoLevel } from '@english-podcast/core/levels';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { hasFilters, type VideoFilters } from '../../services/catalog';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  filters: VideoFilters;
  onChange(filters: VideoFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const hasLevel = (level: VideoLevel) => filters.level?.includes(level) ?? false;

  function toggleLevel(toggled: VideoLevel) {
    const levels = VIDEO_LEVELS.filter((level) => hasLevel(level) !== (level === toggled));
    onChange({ ...filters, level: levels.length > 0 ? levels : undefined });
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        label={t('discover.filters.clear')}
        disabled={!hasFilters(filters)}
        onPress={() => onChange({})}
        style={styles.button}
      />
      <Button label={t('common.done')} onPress={onClose} style={styles.button} />
    </View>
  );

  return (
    <Sheet title={t('discover.filters.title')} onClose={onClose} footer={footer}>
      <Text variant="strong">{t('discover.filters.level')}</Text>
      <View style={styles.chips}>
        {VIDEO_LEVELS.map((level) => (
          <Chip
            key={level}
            label={t(`discover.filters.levels.${level}`)}
            selected={hasLevel(level)}
            onPress={() => toggleLevel(level)}
          />
        ))}
      </View>
      <Text variant="strong">{t('discover.filters.length')}</Text>
      <View style={styles.chips}>
        {VIDEO_LENGTHS.map((length) => (
          <Chip
            key={length}
            label={t(`discover.filters.lengths.${length}`)}
            selected={filters.length === length}
            onPress={() => onChange({ ...filters, length: filters.length === length ? undefined : length })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
