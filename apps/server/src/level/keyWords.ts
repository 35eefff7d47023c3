import { HARDEST_BAND } from '@english-podcast/core/levels';
import type { Example, KeyWord, Token } from '@english-podcast/core/wire/subtitles';
import { spokenPhrase } from '@english-podcast/core/words/phrase';
import { entryOf } from '../dictionary/lookUp';
import { UNRANKED, type WordRecord } from '../dictionary/record';
import { findRecord } from '../dictionary/store';

interface Line {
  textEn: string;
  textZh?: string | null;
  tokens: readonly Token[];
  startMs?: number;
  endMs?: number;
}

interface Use {
  line: Line;
  form: string;
  sense: number | undefined;
}

interface Candidate {
  record: WordRecord;
  uses: Use[];
}

const IDEAL_EXAMPLE_WORDS = 11;
const MAX_EXAMPLE_LENGTH = 2000;
const TEACHABLE_POS = new Set(['n.', 'v.', 'adj.', 'adv.', 'phr.']);
/** Commoner words than this are not worth a card even for a beginner. */
const EVERYDAY_RANK = 1200;

function isTeachable({ key, headword, senses, rank, tags, band }: WordRecord): boolean {
  const pos = senses[0]?.pos ?? '';
  const isContraction = /^\S*'\S*$/.test(key);
  const isDayOrBrand = headword !== key;
  const isEveryday = rank <= EVERYDAY_RANK || tags.includes('zk');
  const isObscure = rank >= UNRANKED && (tags.length === 0 || key.includes(' '));
  const isPlainAdverb = pos === 'adv.' && key.endsWith('ly') && (tags.length === 0 || band === 0);
  const isUseless = isContraction || isDayOrBrand || isEveryday || isObscure || isPlainAdverb;
  return !isUseless && key.length > 2 && TEACHABLE_POS.has(pos);
}

function collectCandidates(lines: readonly Line[]): Candidate[] {
  const uses = new Map<string, Use[]>();
  const add = (key: string, use: Use) => uses.get(key)?.push(use) ?? uses.set(key, [use]);
  for (const line of lines.filter(({ textEn }) => textEn.length <= MAX_EXAMPLE_LENGTH)) {
    for (const token of line.tokens) {
      const { text, lemma, sense, phrase, phraseSense, isName } = token;
      if (!lemma || isName) continue;
      if (!phrase) add(lemma, { line, form: text, sense });
      else if (uses.get(phrase)?.at(-1)?.line !== line) {
        add(phrase, { line, form: spokenPhrase(line, token), sense: phraseSense });
      }
    }
  }
  return [...uses].flatMap(([key, found]) => {
    const record = findRecord(key);
    return record && isTeachable(record) ? [{ record, uses: found }] : [];
  });
}

/** Words that the episode leans on, that exams ask for and that will be met again come first. */
function usefulness({ record, uses }: Candidate): number {
  const examBonus = Math.min(record.tags.length, 3) * 0.25;
  const obscurity = record.rank >= UNRANKED ? 1.5 : 0;
  const specificity = Math.log(Math.min(record.rank, 8000)) * 0.5;
  return Math.log(uses.length) * 1.2 + examBonus + specificity - obscurity;
}

/** The best example is a translated, whole sentence of a length that fits a card. */
function exampleQuality({ line }: Use): number {
  const isSentence = /^["“]?[A-Z]/.test(line.textEn) && /[.!?]["”]?$/.test(line.textEn);
  return (line.textZh ? 20 : 0) + (isSentence ? 5 : 0) - Math.abs(line.tokens.length - IDEAL_EXAMPLE_WORDS);
}

/** A sense that the episode uses once among many is likely to be a misreading. */
function usesOfMainSense(uses: Use[]): Use[] {
  const bySense = new Map<number | undefined, Use[]>();
  for (const use of uses) if (!bySense.get(use.sense)?.push(use)) bySense.set(use.sense, [use]);
  return [...bySense.values()].reduce((most, group) => (group.length > most.length ? group : most));
}

/** Takes the best of each band in turn, so that a learner of any level finds words above it. */
function spreadOverBands(ranked: Candidate[]): Candidate[] {
  const takenOfBand = new Array<number>(HARDEST_BAND + 1).fill(0);
  const withTurns = ranked.map((candidate) => {
    const { band } = candidate.record;
    const taken = takenOfBand[band] ?? 0;
    takenOfBand[band] = taken + 1;
    // Every learner level knows band 0, so its words only fill what is left.
    return { candidate, turn: band === 0 ? ranked.length + taken : taken };
  });
  return withTurns.sort((a, b) => a.turn - b.turn).map(({ candidate }) => candidate);
}

/** The words and phrases most worth learning from an episode, each with its best example. */
export function pickKeyWords(
  lines: readonly Line[],
  source: Pick<Example, 'contentId' | 'contentType'>,
  limit: number,
): KeyWord[] {
  const ranked = collectCandidates(lines).sort((a, b) => usefulness(b) - usefulness(a));
  return spreadOverBands(ranked)
    .slice(0, limit)
    .flatMap(({ record, uses }) => {
      const entry = entryOf(record.key);
      const { line, form, sense } = usesOfMainSense(uses).reduce((best, use) =>
        exampleQuality(use) > exampleQuality(best) ? use : best,
      );
      const example = {
        en: line.textEn,
        zh: line.textZh ?? '',
        form,
        ...source,
        startMs: line.startMs,
        endMs: line.endMs,
      };
      return entry ? [{ entry, sense, example }] : [];
    });
}
