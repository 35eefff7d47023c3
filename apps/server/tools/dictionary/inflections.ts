import { createRequire } from 'node:module';
import { type Base, type Inflection, UNRANKED } from '../../src/dictionary/record';
import { INFLECTIONS } from '../../src/dictionary/word-classes';
import { type Draft, type Drafts, emptyDraft } from './drafts';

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
const FORMS_OF_BE = ['am', 'is', 'are', 'was', 'were', 'been', 'being'];

/** Words that look inflected and are not, or that learners know apart from their base. */
const NEVER_INFLECTED = new Set(
  `news series species people data media means physics politics economics mathematics maths statistics ethics clothes
   pants jeans shorts scissors goods sometimes always perhaps besides towards its his hers ours yours theirs yes us as
   this thus plus bus gas less more most least later latter former number corner offer matter forest honest interest modest
   owner customer teacher stranger dinner butter letter upper inner outer need feed seed speed bed red wed weed shed
   thing king ring sing spring string morning evening ceiling during could would should might born criteria bacteria
   graffiti opera agenda dice headquarters congratulations overseas outdoors indoors upstairs downstairs`.split(
    /\s+/,
  ),
);

function hasPos({ senses }: Draft, pos: string): boolean {
  return senses.some((sense) => sense.pos === pos);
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
  const draft = drafts.get(form) ?? emptyDraft(form);
  drafts.set(form, draft);
  if (!draft.bases.some((base) => base.lemma === lemma && base.inflection === inflection))
    draft.bases.push({ lemma, inflection });
}

function linkListedForms(drafts: Drafts, draft: Draft): void {
  for (const [form, inflection] of listedForms(draft)) {
    const takesIt = hasPos(draft, INFLECTIONS[inflection].pos);
    if (takesIt || (inflection !== 'degree' && !draft.isName))
      link(drafts, form, { lemma: draft.key, inflection });
    const isSpoken = (drafts.get(form)?.spokenCount ?? 0) > 0 || draft.spokenCount < 200;
    if (takesIt && isSpoken && !draft.forms.includes(form) && !NEVER_INFLECTED.has(form))
      draft.forms.push(form);
  }
}

/** ECDICT gives "things" and "walked" entries of their own, which would split one word into several. */
function isMereInflection(drafts: Drafts, draft: Draft): boolean {
  if (draft.isCurated || draft.bases.length === 0) return false;
  const baseRank = Math.min(...draft.bases.map(({ lemma }) => drafts.get(lemma)?.rank ?? UNRANKED));
  if (draft.isName) return baseRank < 5000 && draft.headword === draft.key;
  const isOnlyPlural = draft.bases.every(
    ({ inflection }) => inflection === 'plural' || inflection === 'third',
  );
  return draft.rank >= UNRANKED || (isOnlyPlural && baseRank < draft.rank);
}

/** Ties each inflected form to its lemmas, from ECDICT's lists and WordNet's, which fill each other's gaps. */
export function linkInflections(drafts: Drafts): void {
  for (const draft of [...drafts.values()]) {
    if (draft.key.includes(' ')) continue;
    linkListedForms(drafts, draft);
    for (const base of wordnetBases(draft.key)) {
      const lemma = drafts.get(base.lemma);
      if (lemma && !lemma.isName && hasPos(lemma, INFLECTIONS[base.inflection].pos))
        link(drafts, draft.key, base);
    }
  }

  for (const draft of drafts.values()) {
    if (isMereInflection(drafts, draft))
      Object.assign(draft, { senses: [], forms: [], phonetic: '', isName: false });
    if (draft.key === 'be') draft.forms = FORMS_OF_BE;
  }
  for (const draft of drafts.values()) {
    if (draft.bases.length === 0) continue;
    draft.bases = draft.bases.filter(({ lemma }) => drafts.get(lemma)?.senses.length);
    if (draft.bases.length + draft.senses.length + draft.phrases.length === 0) drafts.delete(draft.key);
  }
}
