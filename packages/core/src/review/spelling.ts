import { wordKey } from '../text/tokens';

/** Case, accents, spaces and punctuation are not what is being tested. */
function letters(text: string): string {
  return wordKey(text)
    .normalize('NFD')
    .replace(/[^a-z0-9]/g, '');
}

/** Both the headword and the form that the sentence uses are right. */
export function isSpeltRight(typed: string, word: string, form = word): boolean {
  return letters(typed) !== '' && [word, form].some((right) => letters(right) === letters(typed));
}

/** Each word's first letter and its length, which tell the wanted word from its synonyms. */
export function spellingHint(word: string): string {
  return word
    .split(' ')
    .map((part) =>
      [...part].map((letter, at) => (at === 0 || /['’.-]/.test(letter) ? letter : '_')).join(' '),
    )
    .join('   ');
}
