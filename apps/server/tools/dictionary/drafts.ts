import { HARDEST_BAND } from '@english-podcast/core/levels';
import { wordKey } from '@english-podcast/core/text/tokens';
import { examTagSchema, type Sense } from '@english-podcast/core/wire/dictionary';
import { UNRANKED, type WordRecord } from '../../src/dictionary/record';
import { type EcdictRow, readEcdict } from './ecdict';
import { asName, namingOf } from './naming';
import { pennTagsOf } from './pennTags';
import { phoneticOf } from './phonetics';
import { cleanSenses } from './senses';
import { SPOKEN } from './spoken';

/** A record while it is being built, with what the later steps need to know of its sources. */
export interface Draft extends WordRecord {
  exchange: string;
  isBasic: boolean;
  isCommon: boolean;
  isCurated: boolean;
  isSeparable: boolean;
}
export type Drafts = Map<string, Draft>;

const POS_OF_PENN: Record<string, string> = {
  NN: 'n.',
  VB: 'v.',
  VBP: 'v.',
  JJ: 'adj.',
  RB: 'adv.',
  IN: 'prep.',
  MD: 'aux.',
  UH: 'int.',
  CD: 'num.',
};
/** ECDICT glosses some numbers as slang alone; left out, they are glossed part by part. */
const SPELT_NUMBER = /^\w+ty-(one|two|three|four|five|six|seven|eight|nine)$/;
const KNOWN_INITIALS_USES = 30;
const SPELLING = /^[a-zà-ÿ][a-zà-ÿ\d'.-]*( [a-z'-]+){0,5}$/;

function emptyDraft(key: string): Draft {
  return {
    key,
    headword: key,
    phonetic: '',
    senses: [],
    tags: [],
    forms: [],
    band: HARDEST_BAND,
    rank: UNRANKED,
    spokenCount: SPOKEN.get(key)?.count ?? 0,
    naming: 'rarely',
    bases: [],
    standing: 1,
    phrases: [],
    clues: [],
    exchange: '',
    isBasic: false,
    isCommon: false,
    isCurated: false,
    isSeparable: false,
  };
}

export function draftFor(drafts: Drafts, key: string): Draft {
  const draft = drafts.get(key) ?? emptyDraft(key);
  drafts.set(key, draft);
  return draft;
}

/** ECDICT lists parts of speech in no useful order; a tagger's lexicon has the commonest first. */
function commonestFirst(key: string, senses: Sense[]): Sense[] {
  if (senses.length < 2) return senses;
  const order = pennTagsOf(key).map((tag) => POS_OF_PENN[tag]);
  const place = ({ pos }: Sense) => (order.includes(pos) ? order.indexOf(pos) : order.length);
  return senses.sort((a, b) => place(a) - place(b));
}

function rankOf({ americanRank, britishRank }: EcdictRow, key: string): number {
  if (americanRank > 0) return Math.min(americanRank, britishRank * 2 || Infinity, UNRANKED);
  return SPOKEN.get(key)?.isUsuallyCapitalised
    ? Math.min(britishRank * 4 || UNRANKED, UNRANKED)
    : britishRank || UNRANKED;
}

/** ECDICT expands rare initials by whichever field it met them in: "GPT" is a terminal there. */
function isGuessedAbbreviation(row: EcdictRow, key: string, senses: Sense[], isSpecialist: boolean): boolean {
  const isAbbreviation = /^[A-Z]{2,5}$/.test(row.word) || senses.every(({ pos }) => pos === 'abbr.');
  const isOftenSaid = !isSpecialist && (SPOKEN.get(key)?.count ?? 0) >= KNOWN_INITIALS_USES;
  const isKnown = row.isCommon || row.tags.length > 0 || isOftenSaid;
  return isAbbreviation && !isKnown && row.americanRank === 0;
}

function letterDraft(row: EcdictRow, key: string): Draft {
  const senses = [{ pos: 'n.', zh: `字母 ${key.toUpperCase()}` }];
  return { ...emptyDraft(key), senses, phonetic: phoneticOf(key, row.phonetic), rank: rankOf(row, key) };
}

function draftOf(row: EcdictRow, key: string): Draft | undefined {
  const { senses, isSpecialist } = cleanSenses(row.translation);
  const isAttested =
    row.americanRank + row.britishRank > 0 || row.isCommon || row.tags.length > 0 || SPOKEN.has(key);
  const isPhrase = key.includes(' ');
  if (senses.length === 0 || (!isAttested && isSpecialist && (isPhrase || !row.phonetic))) return undefined;
  if (
    isPhrase &&
    !isAttested &&
    !key.split(' ').every((word) => word === "one's" || (SPOKEN.get(word)?.count ?? 0) > 50)
  )
    return undefined;
  if (/^[b-hj-z]$/.test(key)) return letterDraft(row, key);
  if (isGuessedAbbreviation(row, key, senses, isSpecialist)) return undefined;
  const naming = namingOf(row, key, senses);
  return {
    ...emptyDraft(key),
    headword: row.word,
    phonetic: phoneticOf(key, row.phonetic),
    senses: isPhrase
      ? senses.map(({ pos, zh }) => ({ pos: pos || 'phr.', zh }))
      : commonestFirst(key, senses),
    tags: examTagSchema.options.filter((tag) => row.tags.includes(tag)),
    rank: rankOf(row, key),
    naming,
    exchange: row.exchange,
    isBasic: row.isBasic,
    isCommon: row.isCommon,
    ...(naming === 'always' ? asName(row.word, senses) : {}),
  };
}

/** ECDICT's words and phrases, less its unattested technical terms. */
export async function readDrafts(): Promise<Drafts> {
  const drafts: Drafts = new Map();
  for await (const row of readEcdict()) {
    const key = wordKey(row.word);
    const draft =
      SPELLING.test(key) && !SPELT_NUMBER.test(key) && !drafts.has(key) ? draftOf(row, key) : undefined;
    if (draft) drafts.set(key, draft);
  }
  return drafts;
}
