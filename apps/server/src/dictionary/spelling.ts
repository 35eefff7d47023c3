import type { Base, Inflection } from './record';
import { findRecord } from './store';
import { INFLECTIONS } from './wordClasses';

const CONTRACTION = /^(.{1,40}?)(n't|'s|'re|'m|'ve|'ll|'d)$/;
const CHANGED_HOSTS: Record<string, string> = {
  "can't": 'can',
  "won't": 'will',
  "shan't": 'shall',
  "ain't": 'be',
};

export function splitContraction(key: string): { host: string; ending: string } | undefined {
  const [, host, ending] = CONTRACTION.exec(key) ?? [];
  return host && ending ? { host: CHANGED_HOSTS[key] ?? host, ending } : undefined;
}

const ENDINGS: [RegExp, string, Inflection[]][] = [
  [/ies$/, 'y', ['plural', 'third']],
  [/(?<!s)s$/, '', ['plural', 'third']],
  [/(?<=[sxzho])es$/, '', ['plural', 'third']],
  [/ied$/, 'y', ['past']],
  [/ed$/, 'e', ['past']],
  [/ed$/, '', ['past']],
  [/(.)\1ed$/, '$1', ['past']],
  [/(?:in|ings?)$/, 'e', ['ing']],
  [/(?:in|ings?)$/, '', ['ing']],
  [/(.)\1(?:in|ings?)$/, '$1', ['ing']],
];

/** For a spelling that the dictionary lacks, the entries that it would inflect regularly ("talkin" included). */
export function baseByRule(key: string): Base[] {
  const bases = ENDINGS.filter(([ending]) => ending.test(key))
    .flatMap(([ending, stem, inflections]) =>
      inflections.map((inflection) => ({ lemma: key.replace(ending, stem), inflection })),
    )
    .filter(({ lemma }) => lemma.length > 1 && findRecord(lemma)?.senses.length);
  const fitting = bases.filter(({ lemma, inflection }) =>
    findRecord(lemma)?.senses.some(
      ({ pos }) => pos === INFLECTIONS[inflection].pos || (pos === 'abbr.' && inflection === 'plural'),
    ),
  );
  return fitting.length > 0 ? fitting : bases.filter(({ lemma }) => lemma.length > 3);
}
