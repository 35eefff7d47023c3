import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../lib/theme';
import type { VideoFilters } from '../../services/catalog';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { FilterSheet } from './FilterSheet';

const SWITCHES = ['justRight', 'withDueWords', 'unwatched'] as const;

function FilterControl({
  label,
  icon,
  isOn,
  ...rest
}: TouchableProps & { label: string; icon: IconName; isOn: boolean }) {
  const color = isOn ? colors.primary : colors.muted;
  return (
    <Touchable {...rest} style={styles.control}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  filters: VideoFilters;
  onChange(filters: VideoFilters): void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const count = (filters.level?.length ?? 0) + (filters.length ? 1 : 0);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.controls}
      >
        <FilterControl
          icon="options-outline"
          label={count > 0 ? t('discover.filters.titleWithCount', { count }) : t('discover.filters.title')}
          isOn={count > 0}
          onPress={() => setSheetOpen(true)}
        />
        {SWITCHES.map((name) => {
          const isOn = filters[name] === true;
          return (
            <FilterControl
              key={name}
              role="checkbox"
              aria-checked={isOn}
              icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
              label={t(`discover.filters.${name}`)}
              isOn={isOn}
              onPress={() => onChange({ ...filters, [name]: isOn ? undefined : true })}
            />
          );
        })}
      </ScrollView>
      {isSheetOpen && (
        <FilterSheet filters={filters} onChange={onChange} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: space.row, paddingHorizontal: space.md },
  control: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { fontSize: 13 },
});
