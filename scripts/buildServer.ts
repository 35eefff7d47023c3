import { rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { build, type Plugin } from 'esbuild';
import packageJson from '../package.json';

const outdir = 'apps/server/dist';
/** These load files of their own, so they are installed beside the bundle. */
const external = [...Object.keys(packageJson.dependencies), ...Object.keys(packageJson.optionalDependencies)];

/** A CommonJS package in a chunk of its own would have only a default export, unlike under Node. */
const namedExports: Plugin = {
  name: 'named-exports',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[^.]/ }, ({ kind, path, importer, resolveDir }) => {
      const isBundledPackage =
        !external.includes(path) && !isBuiltin(path) && !path.startsWith('@english-podcast/');
      if (kind !== 'dynamic-import' || !isBundledPackage || importer.includes('node_modules'))
        return undefined;
      return { path, namespace: 'package', pluginData: resolveDir };
    });
    onLoad({ filter: /./, namespace: 'package' }, async ({ path, pluginData: resolveDir }) => {
      const names = Object.keys(await import(path)).map((name) => JSON.stringify(name));
      return { contents: `export { ${names.join(', ')} } from '${path}';`, resolveDir };
    });
  },
};

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'apps/server/src/cli/main.ts',
    synthesisProcess: 'apps/server/src/speech/synthesisProcess.ts',
    translationProcess: 'apps/server/src/translation/translationProcess.ts',
  },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external,
  plugins: [namedExports],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
