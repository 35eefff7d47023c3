import type { Sense } from '../wire/dictionary';

const GLOSS_SENSES = 3;

/** The senses with the one that a sentence uses first. */
export function usedFirst(senses: readonly Sense[], used = 0): Sense[] {
  return [...senses.slice(used, used + 1), ...senses.filter((_, index) => index !== used)];
}

/** A text for each sense. Those of one part of speech stand together, and only the first names it. */
export function describeSenses(senses: readonly Sense[]): string[] {
  return [...new Set(senses.map(({ pos }) => pos))].flatMap((part) =>
    senses
      .filter(({ pos }) => pos === part)
      .map(({ zh }, index) => (index === 0 ? `${part} ${zh}`.trim() : zh)),
  );
}

/** The leading senses on one line. A slash parts them, so that a review can ask for the first alone. */
export function glossOf(senses: readonly Sense[]): string {
  return describeSenses(senses.slice(0, GLOSS_SENSES)).join(' / ');
}
