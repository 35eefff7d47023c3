import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { filesIn } from './filesIn';

const SOURCE_FOLDERS = ['apps/mobile/src', 'packages/core/src'];

/** Every icon whose name is quoted in the source, and its outline, whose name the tab bar puts together. */
async function iconsInUse(): Promise<string> {
  const files = await Promise.all(SOURCE_FOLDERS.map((folder) => filesIn(folder, /\.tsx?$/)));
  const sources = await Promise.all(files.flat().map((file) => readFile(file, 'utf8')));
  const quoted = new Set(sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.entries(glyphMap)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

/** Cuts an export's icon font down to the icons in use. It takes a new name, since browsers keep it for good. */
export async function trimIconFont(exported: string): Promise<void> {
  for (const whole of await filesIn(exported, /Ionicons\.\w+\.ttf$/)) {
    const font = await subsetFont(await readFile(whole), await iconsInUse(), { targetFormat: 'sfnt' });
    const name = `Ionicons.${createHash('md5').update(font).digest('hex')}.ttf`;
    await rm(whole);
    await writeFile(join(dirname(whole), name), font);
    for (const script of await filesIn(exported, /\.js$/)) {
      await writeFile(script, (await readFile(script, 'utf8')).replaceAll(basename(whole), name));
    }
  }
}
