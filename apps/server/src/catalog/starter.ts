import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { z } from 'zod';
import type { Context } from '../context';
import { packagePath } from '../paths';
import { readStarterYaml } from '../publishing/starterYaml';
import { sha256 } from '../secrets';
import { publishVideo } from './publish';

const TALKS_FOLDER = packagePath('content/talks');

const scriptSchema = z.object({
  id: z.string(),
  category: z.enum(CATEGORY_IDS),
  title: z.string(),
  titleZh: z.string(),
  reason: z.string(),
  reasonZh: z.string(),
  speed: z.number(),
  scenes: z.array(z.object({ lines: z.array(z.object({ en: z.string(), zh: z.string() })) })),
});
type Script = z.infer<typeof scriptSchema>;

const timingsSchema = z.object({
  durationMs: z.number(),
  lines: z.array(z.object({ startMs: z.int(), endMs: z.int(), words: z.array(z.tuple([z.int(), z.int()])) })),
});

/** The slowest talk of each category in turn, then the next of each. */
function inOrderOfShowing(scripts: Script[]): Script[] {
  const turns = CATEGORY_IDS.flatMap((category) =>
    scripts
      .filter((script) => script.category === category)
      .sort((a, b) => a.speed - b.speed)
      .map((script, turn) => ({ script, turn })),
  );
  return turns.sort((a, b) => a.turn - b.turn).map(({ script }) => script);
}

async function publishTalk({ db, media }: Context, script: Script, curatedAt: Date): Promise<void> {
  const { id, title, titleZh, reason, reasonZh } = script;
  const folder = join(TALKS_FOLDER, id);
  const timingsText = await readFile(join(folder, 'timings.json'), 'utf8');
  const timings = timingsSchema.parse(JSON.parse(timingsText));
  const spoken = script.scenes.flatMap((scene) => scene.lines);
  const drafts = spoken.map(({ en, zh }, index) => {
    const timed = timings.lines[index];
    if (!timed || timings.lines.length !== spoken.length) {
      throw new Error(`The script of the starter talk "${id}" has changed since its video was built.`);
    }
    return { startMs: timed.startMs, endMs: timed.endMs, times: timed.words, textEn: en, textZh: zh };
  });

  const build = sha256(timingsText).slice(0, 8);
  const mediaKey = `videos/${id}/${build}.mp4`;
  const thumbnailKey = `public/thumbnails/${id}-${build}.jpg`;
  await media.copyIn(mediaKey, join(folder, 'video.mp4'));
  await media.copyIn(thumbnailKey, join(folder, 'thumbnail.jpg'));
  const video = {
    id,
    categoryId: script.category,
    platformVideoId: `starter:${id}`,
    title,
    titleZh,
    reason,
    reasonZh,
    channel: 'Starter Talks',
    durationSec: Math.round(timings.durationMs / 1000),
    mediaKey,
    thumbnailKey,
    publishedAt: curatedAt,
    curatedAt,
    licence: 'Part of this app',
    credit: 'Script and translation written by a language model. Synthetic voices by Kokoro.',
    isStarter: true,
  };
  await publishVideo(db, video, drafts);
}

export async function loadStarterTalks(context: Context): Promise<void> {
  const loadedAt = context.now().getTime();
  const scripts = (await readStarterYaml(TALKS_FOLDER, scriptSchema)).map(({ content }) => content);
  for (const [place, script] of inOrderOfShowing(scripts).entries()) {
    await publishTalk(context, script, new Date(loadedAt - place));
  }
}
