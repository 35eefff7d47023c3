import { createContext, memo, useContext } from 'react';
import { Platform, Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { scaledText } from '../../lib/textScale';
import { colors, tones, typography } from '../../lib/theme';

type Variant = keyof typeof typography;

/** Type that is large already grows less, as in the phones' own scales, so that a word still fits its line. */
const MAX_SCALES: Partial<Record<Variant, number>> = { display: 1.2, heading: 1.4, title: 1.8 };

/** The most that the text below it may grow, whatever size the learner has chosen. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

interface Props extends TextProps {
  variant?: Variant;
  color?: string;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = colors.text,
  centered,
  style,
  ...rest
}: Props) {
  const limit = useContext(TextScaleLimit);
  const maxScale = rest.maxFontSizeMultiplier ?? limit ?? MAX_SCALES[variant];
  const look = [styles.text, variants[variant], inks[color] ?? { color }, centered && styles.centered, style];
  return <NativeText {...rest} maxFontSizeMultiplier={maxScale} style={scaledText(look, maxScale)} />;
});

// A browser turns a registered style into a class once, and any other into inline rules at every render.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(
    [...Object.values(colors), ...Object.values(tones).map(({ text }) => text)].map((color) => [
      color,
      { color },
    ]),
  ),
);

/** Left to itself, a browser searches the system for each new character, and may take a Japanese shape. */
const BROWSER_FONTS = 'System, "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei"';

const styles = StyleSheet.create({
  // Without the widths, a browser lets one long word push the text out of its row.
  text: { minWidth: 0, maxWidth: '100%', ...Platform.select({ web: { fontFamily: BROWSER_FONTS } }) },
  centered: { textAlign: 'center' },
});
