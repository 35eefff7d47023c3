import type { Sense } from '@english-podcast/core/wire/dictionary';
import { type Place, readClues } from './clues';
import type { Reading } from './readings';
import { findRecord } from './store';

const PLURAL_ONLY = /用复数/;
const POS_FITS = 2;
const PATTERN_FITS = 2.4;
const TOPIC_FITS = 1;
/** Only a verb takes -ed or -ing, whatever the translation holds. */
const NOT_A_VERB = -3;
const PLURAL_FITS = 0.25;
/** A whole Chinese word in the translation outweighs the tagger; one character only breaks a tie. */
const WORD_TRANSLATED = 2.5;
const CHARACTER_TRANSLATED = 0.5;

const stemsOfSense = new WeakMap<Sense, string[]>();

/** The sense's Chinese words as a translation would hold them: without notes, a leading 使 or a final 的. */
function stemsOf(sense: Sense): string[] {
  let stems = stemsOfSense.get(sense);
  if (!stems) {
    const terms = sense.zh.replace(/（[^）]*）|\([^)]*\)/g, '').match(/\p{Script=Han}+/gu) ?? [];
    stems = terms.map((term) => term.replace(/^使(?=..)|(?<=.)[的地]$/g, ''));
    stemsOfSense.set(sense, stems);
  }
  return stems;
}

function translationEvidence(sense: Sense, textZh: string): number {
  const translated = stemsOf(sense).filter((stem) => textZh.includes(stem));
  if (translated.length === 0) return 0;
  return translated.some((stem) => stem.length > 1) ? WORD_TRANSLATED : CHARACTER_TRANSLATED;
}

function grammarEvidence({ pos, zh }: Sense, reading: Reading): number {
  const isVerbForm = reading.wordClass === 'past' || reading.wordClass === 'ing';
  if (isVerbForm && pos !== 'v.') return NOT_A_VERB;
  const fit = pos === reading.pos ? POS_FITS : 0;
  if (!PLURAL_ONLY.test(zh)) return fit;
  return reading.wordClass === 'plural' ? fit + PLURAL_FITS : fit - POS_FITS;
}

/** The index of the sense that a line uses, from its grammar, its other words and its Chinese. */
export function chooseSense(key: string, place: Place, textZh: string | undefined): number {
  const { senses = [], clues = [] } = findRecord(key) ?? {};
  if (senses.length < 2) return 0;
  const reading = place.first === place.last ? place.words[place.first]?.reading : undefined;
  const { byPattern, byTopic } = readClues(clues, place);
  const scores = senses.map(
    (sense, index) =>
      (reading ? grammarEvidence(sense, reading) : 0) +
      (byPattern.includes(index) ? PATTERN_FITS : 0) +
      (byTopic.includes(index) ? TOPIC_FITS : 0) +
      (textZh ? translationEvidence(sense, textZh) : 0),
  );
  return scores.indexOf(Math.max(...scores));
}
