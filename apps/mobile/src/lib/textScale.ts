import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** The size of text that the learner has chosen for the device, where 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text by itself. */
export function scaledText(style: StyleProp<TextStyle>, _maxScale?: number | null): StyleProp<TextStyle> {
  return style;
}
