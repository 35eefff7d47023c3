import { createRequire } from 'node:module';
import { type Base, type Inflection, UNRANKED } from '../../src/dictionary/record';
import { INFLECTIONS } from '../../src/dictionary/wordClasses';
import { type Draft, draftFor, type Drafts } from './drafts';
import { pennTagsOf } from './pennTags';
import { SPOKEN } from './spoken';

type Lemmatizer = Record<'noun' | 'verb' | 'adjective', (form: string) => string>;
const wordnet = createRequire(import.meta.url)('wink-lemmatizer') as Lemmatizer;

const INFLECTION_OF_CODE: Record<string, Inflection> = {
  p: 'past',
  d: 'past',
  i: 'ing',
  '3': 'third',
  s: 'plural',
  r: 'degree',
  t: 'degree',
};
const SHAPES: Record<Inflection, RegExp> = {
  plural: /./,
  third: /s$/,
  past: /(?<!ing|s)$/,
  ing: /ing$/,
  degree: /(er|st|worse)$/,
};
const UNLISTED_FORMS: [string, Base][] = [
  ['better', { lemma: 'well', inflection: 'degree' }],
  ['best', { lemma: 'well', inflection: 'degree' }],
  ['sooner', { lemma: 'soon', inflection: 'degree' }],
  ['monies', { lemma: 'money', inflection: 'plural' }],
  ['people', { lemma: 'person', inflection: 'plural' }],
];
const ALSO_INFLECTED: Partial<Record<Inflection, string>> = { plural: 'num.', degree: 'adv.' };
const COMMON_RANK = 4000;
const RARE_RANK = 30_000;
const OFTEN_SPOKEN = 200;
const SYLLABUS_TAGS = new Set(['zk', 'gk', 'cet4', 'cet6', 'ky']);
const FORMS_OF_BE = ['am', 'is', 'are', 'was', 'were', 'been', 'being'];

/** Words that look inflected and are not, or that learners know apart from their base. */
const NEVER_INFLECTED = new Set(
  `news series species data media thanks odds regards further physics politics economics mathematics maths statistics ethics clothes
   pants jeans shorts scissors goods sometimes always perhaps besides towards its his hers ours yours theirs yes us as
   this thus plus bus gas less more most least later latter former number corner offer matter forest honest interest modest
   owner customer teacher stranger dinner butter letter upper inner outer need feed seed speed bed red wed weed shed
   thing king ring sing spring string morning evening ceiling during could would should might born criteria bacteria
   graffiti opera agenda dice headquarters willing summons anyways congratulations overseas outdoors indoors upstairs downstairs`.split(
    /\s+/,
  ),
);

/** Nouns whose plural, as in "leaves" and "does", is in speech a form of another word. */
const NEVER_PLURAL = new Set(['leave', 'live', 'halve', 'shelve', 'doe', 'mony']);

/** "A people" keeps its own entry, but "people" is otherwise the plural of "person". */
const NEARLY_ALWAYS_INFLECTED = new Set(['people', 'united']);

function takesInflection({ senses }: Draft, inflection: Inflection): boolean {
  return senses.some(({ pos }) => pos === INFLECTIONS[inflection].pos || pos === ALSO_INFLECTED[inflection]);
}

function listedForms({ exchange, key }: Draft): [string, Inflection][] {
  return exchange.split('/').flatMap((item): [string, Inflection][] => {
    const [code = '', form] = item.toLowerCase().split(':');
    const inflection = INFLECTION_OF_CODE[code];
    return inflection && form && form !== key && SHAPES[inflection].test(form) ? [[form, inflection]] : [];
  });
}

function wordnetBases(form: string): Base[] {
  const verbInflection = form.endsWith('ing') ? 'ing' : form.endsWith('s') ? 'third' : 'past';
  const bases: Base[] = [
    { lemma: wordnet.verb(form), inflection: verbInflection },
    { lemma: wordnet.noun(form), inflection: 'plural' },
    { lemma: wordnet.adjective(form), inflection: 'degree' },
  ];
  return bases.filter(({ lemma }) => lemma !== form && !form.endsWith('ss'));
}

function link(drafts: Drafts, form: string, { lemma, inflection }: Base): void {
  if (NEVER_INFLECTED.has(form) || lemma.length < 2) return;
  if (inflection === 'plural' && NEVER_PLURAL.has(lemma)) return;
  const draft = draftFor(drafts, form);
  if (!draft.bases.some((base) => base.lemma === lemma && base.inflection === inflection))
    draft.bases.push({ lemma, inflection });
}

function linkListedForms(drafts: Drafts, draft: Draft): void {
  for (const [form, inflection] of listedForms(draft)) {
    if (form.endsWith('s') && form.length <= draft.key.length && !/(is|us)$/.test(draft.key)) continue;
    const takesIt = takesInflection(draft, inflection);
    if (takesIt || (inflection !== 'degree' && draft.naming !== 'always'))
      link(drafts, form, { lemma: draft.key, inflection });
    const isSpoken = (drafts.get(form)?.spokenCount ?? 0) > 0 || draft.spokenCount < OFTEN_SPOKEN;
    if (takesIt && isSpoken && !draft.forms.includes(form) && !NEVER_INFLECTED.has(form))
      draft.forms.push(form);
  }
}

/** "Sweeping" and "gifted" are adjectives first, and mean more than their verbs. */
function isUsuallyAdjective({ key, senses, rank }: Draft): boolean {
  const isParticiple = /(ing|ed)$/.test(key);
  return isParticiple && rank < UNRANKED && pennTagsOf(key)[0] === 'JJ' && senses[0]?.pos === 'adj.';
}

/** ECDICT gives "things" and "walked" entries of their own, which would split one word into several. */
function isMereInflection(drafts: Drafts, draft: Draft): boolean {
  if (draft.isCurated || draft.bases.length === 0) return false;
  const baseRank = Math.min(...draft.bases.map(({ lemma }) => drafts.get(lemma)?.rank ?? UNRANKED));
  if (draft.naming === 'always')
    return (drafts.get(draft.key.replace(/s$/, ''))?.rank ?? UNRANKED) < 8000 && draft.key.endsWith('s');
  const isOnlyPlural = draft.bases.every(
    ({ inflection }) => inflection === 'plural' || inflection === 'third',
  );
  if (isOnlyPlural) return baseRank <= draft.rank;
  if (isUsuallyAdjective(draft)) return false;
  const hasOwnStanding =
    draft.rank < COMMON_RANK || draft.rank < baseRank * 2 || draft.tags.some((tag) => SYLLABUS_TAGS.has(tag));
  return draft.rank >= UNRANKED || !hasOwnStanding;
}

/** A tagger's lexicon knows whether a spelling is more often a word of its own or an inflection. */
function standingOf({ key, bases, senses, isCurated }: Draft): number {
  if (bases.length === 0 || senses.length === 0) return 1;
  if (NEARLY_ALWAYS_INFLECTED.has(key)) return 0.001;
  const tags = pennTagsOf(key);
  const isEverydayAdjective = isCurated && senses[0]?.pos === 'adj.' && /(ed|ing)$/.test(key);
  if (tags.length === 0) return key.endsWith('ed') && !isCurated ? 0.4 : 1;
  if (/^(JJ|NN|RB|VB|VBP)$/.test(tags[0] ?? '')) return 4;
  return isEverydayAdjective ? 1 : 0.25;
}

/** WordNet strips endings blindly ("stared" to "star"), so it only fills what ECDICT's lists leave open. */
function linkByWordnet(drafts: Drafts, form: string): void {
  for (const base of wordnetBases(form)) {
    const lemma = drafts.get(base.lemma);
    if (!lemma || lemma.naming === 'always' || !takesInflection(lemma, base.inflection)) continue;
    const rivals = drafts.get(form)?.bases.filter(({ inflection }) => inflection === base.inflection) ?? [];
    const isSettled = rivals.some((rival) => (drafts.get(rival.lemma)?.rank ?? UNRANKED) < lemma.rank * 5);
    if (!isSettled) link(drafts, form, base);
  }
}

function linkRarePlural(drafts: Drafts, { key, bases, rank, naming, isCurated }: Draft): void {
  if (bases.length > 0 || rank < UNRANKED || naming === 'always' || isCurated || !/...[^siu]s$/.test(key))
    return;
  const singular = drafts.get(key.slice(0, -1));
  if (singular && singular.naming !== 'always' && takesInflection(singular, 'plural')) {
    link(drafts, key, { lemma: singular.key, inflection: 'plural' });
  }
}

/** "Talkin" is a place in ECDICT, but in captions it is "talking". */
function linkDroppedG(drafts: Drafts, draft: Draft): void {
  const full = draft.key.endsWith('in') ? drafts.get(`${draft.key}g`) : undefined;
  if (!full?.bases.length || full.spokenCount < OFTEN_SPOKEN || draft.rank < RARE_RANK) return;
  Object.assign(draft, { naming: 'rarely', rank: UNRANKED, tags: [] });
  for (const base of full.bases) link(drafts, draft.key, base);
}

/** Ties each inflected form to its lemmas, from ECDICT's lists and WordNet's, which fill each other's gaps. */
export function linkInflections(drafts: Drafts): void {
  const words = [...drafts.values()].filter(({ key }) => !key.includes(' '));
  for (const draft of words) linkListedForms(drafts, draft);
  for (const form of new Set([...words.map(({ key }) => key), ...SPOKEN.keys()])) linkByWordnet(drafts, form);
  for (const draft of words) {
    linkRarePlural(drafts, draft);
    linkDroppedG(drafts, draft);
  }
  for (const [form, base] of UNLISTED_FORMS) link(drafts, form, base);

  for (const draft of drafts.values()) {
    if (isMereInflection(drafts, draft))
      Object.assign(draft, { headword: draft.key, senses: [], forms: [], phonetic: '', naming: 'rarely' });
    if (draft.key === 'be') draft.forms = FORMS_OF_BE;
  }
  for (const draft of drafts.values()) {
    draft.bases = draft.bases.filter(({ lemma }) => drafts.get(lemma)?.senses.length);
    draft.standing = standingOf(draft);
    if (draft.bases.length + draft.senses.length + draft.phrases.length === 0) drafts.delete(draft.key);
  }
}
