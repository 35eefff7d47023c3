import { tokenize, wordKey } from '@english-podcast/core/text/tokens';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { capitalsMarkNames, isName } from './names';
import { findPhrases } from './phrases';
import { type Reading, readingsOf } from './readings';
import { chooseSense } from './senses';
import { findRecord } from './store';
import { chooseReadings } from './tagger';

const FIGURE: Reading = { lemma: '', wordClass: 'number', weight: 0 };
const PAUSE = /[,.;:!?()[\]—–…]|\s-/;
const SENTENCE_START = /[.:!?"“‘'\n>\]—–…♪-]/;
const TITLE = /^(mr|mrs|ms|dr|prof|st)$/i;

/** "9 am" holds no verb, and "the US" no pronoun. */
function keyInContext(text: string, followsFigure: boolean): string {
  const key = wordKey(text);
  if (followsFigure && (key === 'am' || key === 'pm')) return `${key[0]}.m.`;
  return text === 'US' ? 'u.s.' : key;
}

function wordsOf(text: string) {
  return tokenize(text).map((token, index, all) => {
    const previous = all[index - 1];
    const gap = previous ? text.slice(previous.start + previous.text.length, token.start) : '.';
    const followsTitle = previous !== undefined && TITLE.test(previous.text);
    const key = keyInContext(token.text, previous?.isWord === false);
    return {
      token,
      key,
      readings: token.isWord ? readingsOf(key) : [FIGURE],
      followsPause: !followsTitle && PAUSE.test(gap),
      opensSentence: !followsTitle && SENTENCE_START.test(gap),
    };
  });
}

/** One token for each result of `tokenize`, with the lemma, sense and phrase that this line gives it. */
export function annotate(textEn: string, textZh?: string): Token[] {
  const words = wordsOf(textEn);
  const readings = chooseReadings(words);
  const tagged = words.map((word, index) => Object.assign(word, { reading: readings[index] ?? FIGURE }));
  const trustCapitals = capitalsMarkNames(words.map(({ token }) => token.text));

  const tokens = tagged.map(({ token: { text, start, isWord }, key, reading, opensSentence }, at): Token => {
    if (!isWord) return { text, start, lemma: null };
    if (findRecord(key)?.naming === 'always') return { text, start, lemma: key, isName: true };
    const { lemma } = reading;
    const token: Token = { text, start, lemma };
    const sense = chooseSense(lemma, { words: tagged, first: at, last: at }, textZh);
    if (sense > 0) token.sense = sense;
    if (isName(text, lemma, trustCapitals && !opensSentence)) token.isName = true;
    return token;
  });

  for (const { phrase, members } of findPhrases(tagged)) {
    const place = { words: tagged, first: members[0] ?? 0, last: members.at(-1) ?? 0 };
    const sense = chooseSense(phrase, place, textZh);
    for (const token of members.flatMap((index) => tokens[index] ?? [])) {
      token.phrase = phrase;
      if (sense > 0) token.phraseSense = sense;
    }
  }
  return tokens;
}
