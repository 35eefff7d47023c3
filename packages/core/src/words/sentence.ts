import { tokenize, wordKey } from '../text/tokens';

export interface SentencePart {
  text: string;
  isForm: boolean;
}

/** A sentence cut at each place where it says `form` as whole words, in any case. */
export function splitAtForm(sentence: string, form: string): SentencePart[] {
  const wanted = tokenize(form).map(({ text }) => wordKey(text));
  const tokens = tokenize(sentence);
  const parts: SentencePart[] = [];
  let taken = 0;
  tokens.forEach(({ start }, index) => {
    const run = tokens.slice(index, index + wanted.length);
    const last = run[wanted.length - 1];
    if (!last || start < taken || run.some(({ text }, at) => wordKey(text) !== wanted[at])) return;
    const end = last.start + last.text.length;
    parts.push({ text: sentence.slice(taken, start), isForm: false });
    parts.push({ text: sentence.slice(start, end), isForm: true });
    taken = end;
  });
  parts.push({ text: sentence.slice(taken), isForm: false });
  return parts.filter(({ text }) => text !== '');
}

export function says(sentence: string, form: string): boolean {
  return splitAtForm(sentence, form).some(({ isForm }) => isForm);
}
