import { createRequire } from 'node:module';
import opentype, { type Font } from 'opentype.js';
import type { Box } from './shapes';

interface Style {
  /** The largest size to use; the text shrinks until it fits its box. */
  size: number;
  colour: string;
  weight?: keyof typeof FONTS;
  centred?: boolean;
}

// A 640-pixel frame is shown about 375 points wide, where this is 13 points.
const SMALLEST_SIZE = 22;
const LINE_HEIGHT = 1.18;
const CAPITAL_HEIGHT = 0.7;

const { resolve } = createRequire(import.meta.url);
const FONTS = {
  medium: opentype.loadSync(resolve('@fontsource/poppins/files/poppins-latin-500-normal.woff')),
  bold: opentype.loadSync(resolve('@fontsource/poppins/files/poppins-latin-700-normal.woff')),
};

function wrap(text: string, font: Font, size: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && font.getAdvanceWidth(longer, size) <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** Wraps as narrowly as it can without adding a line, so that no word is left alone at the end. */
function wrapEvenly(text: string, font: Font, size: number, width: number): string[] {
  const lines = wrap(text, font, size, width);
  if (lines.length === 1 || width < size) return lines;
  const narrower = width - 10;
  const staysAsShort = wrap(text, font, size, narrower).length === lines.length;
  return staysAsShort ? wrapEvenly(text, font, size, narrower) : lines;
}

function fit(text: string, font: Font, largestSize: number, box: Box): { lines: string[]; size: number } {
  for (let size = largestSize; size >= SMALLEST_SIZE; size -= 2) {
    const lines = wrapEvenly(text, font, size, box.width);
    const fitsAcross = lines.every((line) => font.getAdvanceWidth(line, size) <= box.width);
    if (fitsAcross && lines.length * size * LINE_HEIGHT <= box.height) return { lines, size };
  }
  throw new Error(`"${text}" is too long to be legible in its picture`);
}

/** Text as outlines, so that a picture is the same whichever fonts the machine has. */
export function lettering(text: string, box: Box, style: Style): string {
  const font = FONTS[style.weight ?? 'bold'];
  const missing = [...text].find((character) => font.charToGlyphIndex(character) === 0);
  if (missing) throw new Error(`The picture font has no "${missing}", used in "${text}"`);

  const { lines, size } = fit(text, font, style.size, box);
  const blockHeight = size * ((lines.length - 1) * LINE_HEIGHT + CAPITAL_HEIGHT);
  const firstBaseline = box.y + (box.height - blockHeight) / 2 + size * CAPITAL_HEIGHT;
  const outlines = lines.map((line, index) => {
    const indent = style.centred ? (box.width - font.getAdvanceWidth(line, size)) / 2 : 0;
    return font.getPath(line, box.x + indent, firstBaseline + index * size * LINE_HEIGHT, size).toPathData(1);
  });
  return `<path fill="${style.colour}" d="${outlines.join('')}"/>`;
}
