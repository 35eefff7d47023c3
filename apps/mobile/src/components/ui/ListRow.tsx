import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, space, type Tone } from '../../lib/theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function ListRow({ title, caption, icon, tone = 'indigo', trailing, style, ...rest }: Props) {
  const hasRoomForIcon = !useIsLargeText();
  return (
    <Touchable {...rest} style={[styles.row, style]}>
      {icon && hasRoomForIcon && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'red' ? colors.danger : colors.text}>
          {title}
        </Text>
        {caption ? (
          <Text variant="small" color={colors.muted}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  words: { flex: 1 },
});
