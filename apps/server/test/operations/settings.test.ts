import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { packagePath } from '../../src/paths';
import { settingsSchema } from '../../src/settings';

test("the operators' table names exactly the settings that there are", async () => {
  const page = await readFile(packagePath('docs/operators.md'), 'utf8');
  const firstCells = page.match(/^\| `[A-Z].*?\|/gm).join();
  expect(firstCells.match(/[A-Z_]{2,}/g).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});
