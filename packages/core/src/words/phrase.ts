import type { Token } from '../wire/subtitles';

/** The phrase that a token is part of, as spoken, with any object inside it. A line can say one phrase twice. */
export function spokenPhrase(
  { textEn, tokens }: { textEn: string; tokens: readonly Token[] },
  token: Token,
): string {
  const { phrase = '' } = token;
  const members = tokens.filter((other) => other.phrase === phrase);
  const length = phrase.replace(/ some(one|thing)(?!')/g, '').split(' ').length;
  const first = members.indexOf(token) - (members.indexOf(token) % length);
  const last = members.slice(first, first + length).at(-1) ?? token;
  return textEn.slice(members[first]?.start, last.start + last.text.length);
}
