import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

const outdir = 'apps/server/dist';

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'apps/server/src/cli/main.ts',
    synthesisProcess: 'apps/server/src/speech/synthesisProcess.ts',
  },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These load files of their own, so they are installed beside the bundle.
  external: [...Object.keys(packageJson.dependencies), ...Object.keys(packageJson.optionalDependencies)],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
