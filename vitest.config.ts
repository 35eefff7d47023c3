import { defineConfig } from 'vitest/config';

const corpusTests = '**/*.corpus.test.ts';
const isCorpusRun = Boolean(process.env.TEST_DATA_DIR);

export default defineConfig({
  test: {
    include: ['packages/core/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    exclude: isCorpusRun ? [] : [corpusTests],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
