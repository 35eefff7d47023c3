const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const dot = (a: number[], b: number[]) => sum(a.map((value, index) => value * b[index]));

function centredRanks(values: number[]): number[] {
  const sorted = values.toSorted((a, b) => a - b);
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value) - (values.length - 1)) / 2);
}

export function spearman(first: number[], second: number[]): number {
  const [a, b] = [centredRanks(first), centredRanks(second)];
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}

/** The least-squares weights, by Gauss-Jordan elimination of the normal equations. */
export function fitWeights(samples: { features: number[]; rating: number }[]): number[] {
  const columns = samples[0].features.map((_, index) => samples.map(({ features }) => features[index]));
  const ratings = samples.map(({ rating }) => rating);
  let rows = columns.map((column) => [...columns, ratings].map((other) => dot(column, other)));
  for (const at of columns.keys()) {
    const pivot = rows[at].map((value) => value / rows[at][at]);
    rows = rows.map((row, index) =>
      index === at ? pivot : row.map((value, k) => value - row[at] * pivot[k]),
    );
  }
  return rows.map((row) => row.at(-1));
}
