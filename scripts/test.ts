import { resolve } from 'node:path';
import { execa } from 'execa';
import { ensureSystemPrograms } from './systemPrograms';

const SUITES: Record<string, string[]> = {
  all: [
    'eslint .',
    'tsc -p packages/core',
    'tsc -p apps/server',
    'tsc -p apps/mobile',
    'tsc -p scripts',
    'vitest run',
    'jest --rootDir apps/mobile --config apps/mobile/jest.config.js',
    'playwright test',
  ],
  corpus: ['vitest run .corpus.', 'playwright test .corpus.'],
};

async function runSuite(name: string): Promise<void> {
  const { TEST_DATA_DIR } = process.env;
  if (name === 'corpus' && !TEST_DATA_DIR)
    throw new Error('Set TEST_DATA_DIR to the folder of real test files.');
  await ensureSystemPrograms();
  const env = {
    TEST_PROGRAM: resolve('apps/server/dist/main.js'),
    TEST_DATA_DIR: name === 'corpus' && TEST_DATA_DIR ? resolve(TEST_DATA_DIR) : '',
  };
  for (const command of SUITES[name] ?? []) {
    console.log(`\n$ ${command}`);
    await execa(command, { shell: true, preferLocal: true, stdio: 'inherit', env });
  }
}

await runSuite(process.argv[2] ?? 'all').catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
