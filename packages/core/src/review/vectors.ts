import table from './characterVectors.json';
import { termsOf } from './meaning';

export const DIMENSIONS = 24;
/** The table spells a number as one of these, with zero halfway along. */
export const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ZERO = LETTERS.charCodeAt(0) + (LETTERS.length - 1) / 2;

/** From -1 to 1 for two directions. */
export function closeness(first: number[], second: number[]): number {
  return first.reduce((sum, value, at) => sum + value * (second[at] ?? 0), 0);
}

/** The sum of the vectors at length one, or all zeros for none. */
export function directionOf(vectors: number[][]): number[] {
  const sum = Array<number>(DIMENSIONS).fill(0);
  for (const vector of vectors) vector.forEach((value, at) => (sum[at] = (sum[at] ?? 0) + value));
  const length = Math.sqrt(closeness(sum, sum)) || 1;
  return sum.map((value) => value / length);
}

function vectorOf(character: string): number[] {
  const start = table.characters.indexOf(character) * DIMENSIONS;
  const vector: number[] = [];
  if (start < 0) return vector;
  for (let at = start; at < start + DIMENSIONS; at += 1) vector.push(table.vectors.charCodeAt(at) - ZERO);
  return vector;
}

/** Where a gloss points in a space in which synonyms point the same way, as 敌人 and 对手 do. */
export function meaningDirection(gloss: string): number[] {
  return directionOf([...termsOf(gloss).join('')].map(vectorOf));
}
