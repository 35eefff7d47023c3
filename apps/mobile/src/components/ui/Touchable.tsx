import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

function pressOnSpace(event: KeyboardEvent): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  (event.currentTarget as HTMLElement).click();
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  // In a browser the space bar presses only buttons, though a switch or a choice should take it too.
  const keys = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : undefined;
  return (
    <Pressable
      {...(keys as object)}
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
