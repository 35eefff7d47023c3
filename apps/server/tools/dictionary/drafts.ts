import { HARDEST_BAND } from '@english-podcast/core/levels';
import { wordKey } from '@english-podcast/core/text/tokens';
import { examTagSchema, type Sense } from '@english-podcast/core/wire/dictionary';
import { UNRANKED, type WordRecord } from '../../src/dictionary/record';
import { type EcdictRow, readEcdict } from './ecdict';
import { pennTagsOf } from './pennTags';
import { phoneticOf } from './phonetics';
import { cleanSenses } from './senses';
import { SPOKEN } from './spoken';

/** A record while it is being built, with what the later steps need to know of its sources. */
export interface Draft extends WordRecord {
  exchange: string;
  isCore: boolean;
  isCurated: boolean;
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
const SPELLING = /^[a-zà-ÿ][a-zà-ÿ\d'.-]*( [a-z'-]+){0,5}$/;
const NAME_NOTE = /人名|[男女]子?名|姓氏|地名|[(（]姓|圣经/;
const CALENDAR_OR_PEOPLE = /星期|[语人节教]($|；)|的($|；)/;

export function emptyDraft(key: string): Draft {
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
    isName: false,
    bases: [],
    standing: 1,
    phrases: [],
    exchange: '',
    isCore: false,
    isCurated: false,
  };
}

/** ECDICT lists parts of speech in no useful order; a tagger's lexicon has the commonest first. */
function commonestFirst(key: string, senses: Sense[]): Sense[] {
  if (senses.length < 2) return senses;
  const order = pennTagsOf(key).map((tag) => POS_OF_PENN[tag]);
  const place = ({ pos }: Sense) => (order.includes(pos) ? order.indexOf(pos) : order.length);
  return senses.sort((a, b) => place(a) - place(b));
}

/** The American list has no names, so a word that it ranks far lower than the British one is mostly a name. */
function looksLikeName(row: EcdictRow, key: string, senses: Sense[]): boolean {
  const first = senses[0]?.zh ?? '';
  const isCapitalised = row.word !== key;
  if (key.length < 3 || key.includes(' ') || /^[^a-z]+$/.test(row.word) || senses[0]?.pos === 'int.')
    return false;
  if (
    isCapitalised &&
    !NAME_NOTE.test(first) &&
    senses.some(({ zh }) => CALENDAR_OR_PEOPLE.test(zh)) &&
    row.americanRank + row.tags.length > 0
  )
    return false;
  if (!isCapitalised && (row.isCore || row.tags.length > 0)) return false;
  const isSpokenAsName = SPOKEN.get(key)?.isUsuallyCapitalised ?? false;
  if (row.americanRank > 0)
    return isSpokenAsName && row.britishRank > 0 && row.americanRank > row.britishRank * 4;
  return (
    NAME_NOTE.test(row.translation.slice(0, 40)) || (isSpokenAsName && (isCapitalised || row.britishRank > 0))
  );
}

function rankOf({ americanRank, britishRank }: EcdictRow, key: string): number {
  if (americanRank > 0) return Math.min(americanRank, britishRank * 2 || Infinity, UNRANKED);
  return SPOKEN.get(key)?.isUsuallyCapitalised
    ? Math.min(britishRank * 4 || UNRANKED, UNRANKED)
    : britishRank || UNRANKED;
}

function draftOf(row: EcdictRow, key: string): Draft | undefined {
  const { senses, isSpecialist } = cleanSenses(row.translation);
  const isAttested =
    row.americanRank + row.britishRank > 0 || row.isCore || row.tags.length > 0 || SPOKEN.has(key);
  const isPhrase = key.includes(' ');
  if (senses.length === 0 || (!isAttested && isSpecialist && (isPhrase || !row.phonetic))) return undefined;
  if (
    isPhrase &&
    !isAttested &&
    !key.split(' ').every((word) => word === "one's" || (SPOKEN.get(word)?.count ?? 0) > 50)
  )
    return undefined;
  return {
    ...emptyDraft(key),
    headword: row.word,
    phonetic: phoneticOf(key, row.phonetic),
    senses: isPhrase
      ? senses.map(({ pos, zh }) => ({ pos: pos || 'phr.', zh }))
      : commonestFirst(key, senses),
    tags: examTagSchema.options.filter((tag) => row.tags.includes(tag)),
    rank: rankOf(row, key),
    isName: looksLikeName(row, key, senses),
    exchange: row.exchange,
    isCore: row.isCore,
  };
}

/** ECDICT's words and phrases, less its unattested technical terms. */
export async function readDrafts(): Promise<Drafts> {
  const drafts: Drafts = new Map();
  for await (const row of readEcdict()) {
    const key = wordKey(row.word);
    const draft = SPELLING.test(key) && !drafts.has(key) ? draftOf(row, key) : undefined;
    if (draft) drafts.set(key, draft);
  }
  return drafts;
}
