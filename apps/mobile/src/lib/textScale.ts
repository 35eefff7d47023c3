import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** The size of text that the learner has chosen for the device, where 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

type Scaling = (style: StyleProp<TextStyle>, maxScale?: number | null) => StyleProp<TextStyle>;

/** A phone scales text by itself. */
export const scaledText: Scaling = (style) => style;
