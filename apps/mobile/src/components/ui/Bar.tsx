import { View, type ViewProps } from 'react-native';
import { TextScaleLimit } from './Text';

export const BAR_TEXT_SCALE = 1.3;

/** A part that stays in view. Its text grows only a little, as in the phones' own bars, to leave the content room. */
export function Bar(props: ViewProps) {
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View {...props} />
    </TextScaleLimit>
  );
}
