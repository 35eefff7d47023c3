import { writeFile } from 'node:fs/promises';
import { closeness, DIMENSIONS, directionOf, LETTERS } from '@english-podcast/core/review/vectors';
import { packagePath } from '../../src/paths';
import { readSynonyms } from './synonyms';

const CHARACTERS = 2000;
const STEPS = 10_000_000;
const FIRST_RATE = 0.3;
/** Shape the odds that two terms are synonyms: even at this closeness, and rising this steeply. */
const EVEN_AT = 0.2;
const STEEPNESS = 5;
const LETTERS_PER_DEVIATION = 4;

let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const anyOf = <Item>(items: Item[]) => items[Math.floor(random() * items.length)] as Item;

const lists = await readSynonyms();
const counts = new Map<string, number>();
for (const character of lists.flatMap(({ terms }) => terms).join(''))
  counts.set(character, (counts.get(character) ?? 0) + 1);
const vectors = new Map(
  [...counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, CHARACTERS)
    .map(([character]) => [character, Array.from({ length: DIMENSIONS }, () => random() - 0.5)]),
);
const termsByClass = new Map(lists.map(({ wordClass }) => [wordClass, [] as number[][][]]));
const examples = lists.flatMap(({ wordClass, terms }) => {
  const synonyms = terms.map((term) => [...term].map((one) => vectors.get(one)).filter((vector) => !!vector));
  const peers = termsByClass.get(wordClass) ?? [];
  peers.push(...synonyms);
  return synonyms.map((term) => ({ term, synonyms, peers }));
});

function turn(term: number[][], from: number[], towards: number[], rate: number): void {
  const along = closeness(from, towards);
  for (const vector of term) {
    vector.forEach(
      (value, at) => (vector[at] = value + rate * ((towards[at] ?? 0) - along * (from[at] ?? 0))),
    );
  }
}

// Terms turn towards their synonyms and away from others of their class, or all adjectives would be close.
for (let step = 0; step < STEPS; step += 1) {
  const { term, synonyms, peers } = anyOf(examples);
  const isSynonym = step % 2 === 0;
  const other = anyOf(isSynonym ? synonyms : peers);
  const [first, second] = [directionOf(term), directionOf(other)];
  const expected = 1 / (1 + Math.exp(STEEPNESS * (EVEN_AT - closeness(first, second))));
  const rate = FIRST_RATE * (1 - step / STEPS) * (Number(isSynonym) - expected);
  turn(term, first, second, rate);
  turn(other, second, first, rate);
}

const values = [...vectors.values()].flat();
const deviation = Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
const letters = values.map((value) => {
  const place = Math.round((LETTERS.length - 1) / 2 + (LETTERS_PER_DEVIATION * value) / deviation);
  return LETTERS[Math.min(Math.max(place, 0), LETTERS.length - 1)];
});
const table = { characters: [...vectors.keys()].join(''), vectors: letters.join('') };
await writeFile(
  packagePath('packages/core/src/review/characterVectors.json'),
  `${JSON.stringify(table, null, 2)}\n`,
);
console.log(`Placed ${vectors.size} characters by ${lists.length} lists of synonyms.`);
