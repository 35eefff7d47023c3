import { tokenize, wordKey } from '@english-podcast/core/text/tokens';

export function plainWords(text: string): string {
  return tokenize(text)
    .map((token) => wordKey(token.text))
    .join(' ');
}

/** Whether a line holds the fixed words of a phrase such as "It took me ... to ...", in order. */
export function usesPattern(line: string, phrase: string): boolean {
  const spoken = ` ${plainWords(line)} `;
  let position = 0;
  return phrase
    .split(/\.{3}|…/)
    .map(plainWords)
    .filter(Boolean)
    .every((part) => {
      const found = spoken.indexOf(` ${part} `, position);
      position = found + part.length + 1;
      return found >= 0;
    });
}
