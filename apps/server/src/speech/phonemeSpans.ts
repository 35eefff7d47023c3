/** From the first phoneme of a word to just past its last. */
export type Span = [start: number, end: number];

/**
 * Finds each word in the phonemes of its clause, by edit distance from the words spoken alone.
 * Spaces will not do: eSpeak joins weak words ("ɪnðə") and splits figures.
 */
export function findWordSpans(clause: string, wordsAlone: string[]): Span[] {
  const reference = wordsAlone.join(' ');
  const positionInClause = alignPositions(reference, clause);
  let offset = 0;
  return wordsAlone.map((word) => {
    let start = positionInClause[offset]!;
    let end = positionInClause[offset + word.length]!;
    offset += word.length + 1;
    while (start < end && clause[start] === ' ') start += 1;
    while (start < end && clause[end - 1] === ' ') end -= 1;
    return [start, end];
  });
}

function substitutionCost(from: string, to: string): number {
  if (from === to) return 0;
  if (from === ' ' || to === ' ') return Infinity;
  const isVowel = (phoneme: string) => 'aeiouæɑɐɒɔəɚɛɜɪʊʌᵻ'.includes(phoneme);
  return isVowel(from) === isVowel(to) ? 1 : 2;
}

/** For each position in `from`, its end included, the matching position in `to`. */
function alignPositions(from: string, to: string): number[] {
  const costs: number[][] = [];
  const bySubstitution = (i: number, j: number) =>
    costs[i - 1]![j - 1]! + substitutionCost(from[i - 1]!, to[j - 1]!);
  for (let i = 0; i <= from.length; i += 1) {
    const row = [i];
    costs.push(row);
    for (let j = 1; j <= to.length; j += 1) {
      row.push(i === 0 ? j : Math.min(bySubstitution(i, j), costs[i - 1]![j]! + 1, row[j - 1]! + 1));
    }
  }

  const positions = new Array<number>(from.length + 1).fill(0);
  positions[from.length] = to.length;
  let [i, j] = [from.length, to.length];
  while (i > 0 && j > 0) {
    if (costs[i]![j] === bySubstitution(i, j)) {
      i -= 1;
      j -= 1;
    } else if (costs[i]![j] === costs[i - 1]![j]! + 1) {
      i -= 1;
    } else {
      j -= 1;
    }
    // A phoneme that only the clause has (a linking r, a stress mark) goes to the word that it touches.
    if (i < from.length && (from[i] !== ' ' || positions[i] === 0)) positions[i] = j;
  }
  return positions;
}
