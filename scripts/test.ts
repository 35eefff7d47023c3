import { resolve } from 'node:path';
import { execa } from 'execa';
import { withInstalled } from './installed';
import { withPostgres } from './postgres';
import { ensureSystemPrograms } from './systemPrograms';

async function run(commands: string[], settings: Record<string, string> = {}): Promise<void> {
  const env = { TEST_PROGRAM: resolve('apps/server/dist/main.js'), TEST_DATA_DIR: '', ...settings };
  for (const command of commands) {
    console.log(`\n$ ${command}`);
    await execa(command, { shell: true, preferLocal: true, stdio: 'inherit', env });
  }
}

const runMainJob = (program: string) => run(['playwright test main-job'], { TEST_PROGRAM: program });

const SUITES: Record<string, () => Promise<void>> = {
  main: () =>
    run([
      'eslint .',
      'knip',
      ...['packages/core', 'apps/server', 'apps/mobile', 'scripts', 'bench'].map(
        (folder) => `tsc -p ${folder}`,
      ),
      'vitest run',
      'jest --config apps/mobile/jest.config.js',
      'playwright test',
    ]),
  async corpus() {
    const { TEST_DATA_DIR } = process.env;
    if (!TEST_DATA_DIR) throw new Error('Set TEST_DATA_DIR to the folder of real test files.');
    await run(['vitest run .corpus.', 'playwright test .corpus.'], { TEST_DATA_DIR: resolve(TEST_DATA_DIR) });
  },
  postgres: () => withPostgres((url) => run(['vitest run apps/server'], { TEST_DATABASE_URL: url })),
  phones: () => run(['tsx scripts/checkPhoneBuilds.ts']),
  tarball: () => withInstalled('tarball', runMainJob),
  git: () => withInstalled('git', runMainJob),
};

try {
  const suite = SUITES[process.argv[2] ?? 'main'];
  if (!suite) throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  await ensureSystemPrograms();
  await suite();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
