import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius, space } from '../../lib/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MOTION = { duration: 200, reduceMotion: ReduceMotion.System };

interface Props {
  icon: IconName;
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Section({ icon, title, startsOpen = false, children }: Props) {
  const [isOpen, setOpen] = useState(startsOpen);
  const [contentHeight, setContentHeight] = useState(0);
  const unfolding = useAnimatedStyle(() => ({ height: withTiming(isOpen ? contentHeight : 0, MOTION) }));
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isOpen ? '180deg' : '0deg', MOTION) }],
  }));
  return (
    <View style={styles.section}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <Icon name={icon} color={colors.primary} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Animated.View style={turning}>
          <Icon name="chevron-down" size={18} />
        </Animated.View>
      </Touchable>
      <Animated.View style={unfolding}>
        {isOpen && (
          <View
            onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
            style={styles.content}
          >
            {children}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.row, padding: space.md },
  title: { flex: 1 },
  // Out of the flow, so that it is measured at its full height while its frame is still opening.
  content: { position: 'absolute', left: 0, right: 0, gap: space.row, padding: space.md, paddingTop: 0 },
});
