import { z } from 'zod';

const words = z.string().min(1);
const icon = z.string().regex(/^[a-z-]+$/, 'Expected the name of an Ionicons icon, such as "rocket"');
const colour = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a colour such as "#12324a"');

const side = z.object({ icon, label: words, note: words });
const step = z.object({ icon, label: words });
const bar = z.object({ label: words, amount: z.number().positive(), figure: words });

export const pictureSchema = z.discriminatedUnion('layout', [
  z.object({ layout: z.literal('cover') }),
  z.object({ layout: z.literal('hero'), icon, headline: words, note: words }),
  z.object({ layout: z.literal('number'), icon, figure: words, note: words }),
  z.object({ layout: z.literal('compare'), title: words, sides: z.tuple([side, side]) }),
  z.object({ layout: z.literal('steps'), title: words, steps: z.tuple([step, step, step]) }),
  z.object({ layout: z.literal('bars'), title: words, bars: z.array(bar).min(2).max(3) }),
  z.object({ layout: z.literal('quote'), text: words }),
  z.object({ layout: z.literal('speakers'), question: words }),
]);

/** `deep` is the dark colour; it must be legible on both `pale` and `bright`. */
export const paletteSchema = z.object({ deep: colour, pale: colour, bright: colour });

export type Picture = z.infer<typeof pictureSchema>;
export type PictureOf<Layout extends Picture['layout']> = Extract<Picture, { layout: Layout }>;
export type Palette = z.infer<typeof paletteSchema>;
