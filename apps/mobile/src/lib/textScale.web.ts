import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** A browser's font size setting leaves sizes in pixels alone, so it is applied here. */
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useTextScale(): number {
  return scale;
}

export function scaledText(style: StyleProp<TextStyle>, maxScale?: number | null): StyleProp<TextStyle> {
  if (scale <= 1) return style;
  const factor = Math.min(scale, maxScale ?? scale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
