import { wordKey } from '@english-podcast/core/text/tokens';
import type { Sense } from '@english-podcast/core/wire/dictionary';
import { britishSpelling } from './british';
import { type Draft, draftFor, type Drafts } from './drafts';
import { readLayerFile } from './layerFile';
import { phoneticOf } from './phonetics';
import { splitPos } from './senses';
import { SPOKEN } from './spoken';

interface CuratedRow {
  headword: string;
  senses: Sense[];
  isSeparable: boolean;
}

/** The corpora behind ECDICT's ranks predate the newer words and rank no phrases. */
const CURATED_WORD_RANK = 7000;
const PHRASAL_VERB_RANK = 2500;
const IDIOM_RANK = 4500;

function readLayer(name: string): CuratedRow[] {
  return readLayerFile(name).map(({ headword, senses, third }) => ({
    headword,
    senses: senses.split('|').map((sense) => splitPos(sense.trim())),
    isSeparable: third === 'sep',
  }));
}

function withoutRepeats(senses: Sense[]): Sense[] {
  const seen = new Set<string>();
  return senses.flatMap(({ pos, zh }) => {
    const terms = zh.split('；').filter((term) => !seen.has(pos + term));
    for (const term of terms) seen.add(pos + term);
    return terms.length > 0 ? [{ pos, zh: terms.join('；') }] : [];
  });
}

function curatedRank(draft: Draft): number {
  const words = draft.key.split(' ');
  if (words.length > 1) return words.length === 2 ? PHRASAL_VERB_RANK : IDIOM_RANK;
  const isUnknownToCorpora = draft.rank > 20_000;
  return isUnknownToCorpora
    ? Math.min(SPOKEN.get(draft.key)?.rank ?? Infinity, CURATED_WORD_RANK)
    : draft.rank;
}

function apply(drafts: Drafts, row: CuratedRow, keepsEcdictSenses: boolean): void {
  const draft = draftFor(drafts, wordKey(row.headword));
  const isOrdinaryWord = draft.rank < 20_000 && draft.naming !== 'always';
  const ecdictSenses = keepsEcdictSenses && isOrdinaryWord ? draft.senses : [];
  draft.senses = withoutRepeats(
    draft.isCurated ? [...draft.senses, ...row.senses] : [...row.senses, ...ecdictSenses],
  );
  const keepsCapitals =
    draft.isCurated || /^[A-Z]+$/.test(draft.headword) || SPOKEN.get(draft.key)?.isUsuallyCapitalised;
  if (row.headword !== draft.key || !keepsCapitals) draft.headword = row.headword;
  draft.phonetic ||= phoneticOf(draft.key, '');
  draft.rank = curatedRank(draft);
  draft.naming = 'rarely';

  draft.isSeparable ||= row.isSeparable;
  draft.isCurated = true;
}

/** The layer is written in American spelling. */
function lendToBritishSpelling(drafts: Drafts, { key, senses, rank }: Draft): void {
  const british = drafts.get(britishSpelling(key));
  if (!british || british.isCurated) return;
  const meanings = senses.flatMap(({ zh }) => zh.split('；'));
  const isSameWord = british.senses.some(({ zh }) => meanings.some((meaning) => zh.includes(meaning)));
  if (isSameWord) Object.assign(british, { senses, rank, isCurated: true });
}

/** The rewritten entries replace ECDICT's senses; present-day senses join them. */
export function applyCuratedLayer(drafts: Drafts): void {
  for (const row of ['everyday', 'study', 'phrases'].flatMap(readLayer)) apply(drafts, row, false);
  for (const row of readLayer('modern')) apply(drafts, row, true);
  for (const draft of drafts.values()) if (draft.isCurated) lendToBritishSpelling(drafts, draft);
}
