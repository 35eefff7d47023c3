import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { expo } from '../expo';

const APP = resolve('apps/mobile');
const NEEDED = ['package.json', 'app.config.js', 'react-native.config.js', 'index.ts', 'config', 'assets'];

export interface Projects {
  path(file: string): string;
  read(file: string): Promise<string>;
  /** The React Native libraries that a build for this platform would link. */
  linked(platform: 'ios' | 'android'): Promise<string[]>;
}

/** Inside the app's folder, so that packages resolve from it as they do from the app. */
export async function inScratchFolder(work: (folder: string) => Promise<void>): Promise<void> {
  await mkdir(join(APP, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(APP, '.cache', 'phones-'));
  try {
    await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Generates both native projects from a copy of the app's settings, so that a developer's own stay untouched. */
export function withProjects(
  { env, files = {} }: { env: Record<string, string>; files?: Record<string, string> },
  check: (projects: Projects) => Promise<void>,
): Promise<void> {
  return inScratchFolder(async (folder) => {
    const copy = join(folder, 'apps/mobile');
    const path = (file: string) => join(copy, file);
    await cp('package.json', join(folder, 'package.json'));
    for (const file of NEEDED) await cp(join(APP, file), path(file), { recursive: true });
    for (const [file, content] of Object.entries(files)) await writeFile(path(file), content);
    await expo(['prebuild', copy, '--no-install'], env);

    await check({
      path,
      read: (file) => readFile(path(file), 'utf8'),
      async linked(platform) {
        const run = execa({ cwd: copy, preferLocal: true });
        const { stdout } = await run`expo-modules-autolinking react-native-config --json -p ${platform}`;
        return Object.keys(JSON.parse(stdout).dependencies);
      },
    });
  });
}
