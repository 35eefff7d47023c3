import { join } from 'node:path';
import { respellingsSchema } from '@english-podcast/core/wire/bilingual';
import { z } from 'zod';
import { packagePath } from '../../src/paths';
import { readStarterYaml } from '../../src/publishing/starterYaml';
import { respelled } from '../../src/speech/respelling';
import type { Studio } from '../../src/speech/studio';
import { recordTrack, type TrackLine } from '../../src/speech/track';
import { renderScene, renderThumbnail } from '../pictures/render';
import { pictureSchema } from '../pictures/schema';
import { save } from './save';
import { encodeVideo } from './video';

const TALKS_FOLDER = packagePath('content/talks');
const SCENE_CHANGE_MS = 350;
const PICTURE_LEAD_MS = 400;
const CLOSING_PAUSE_MS = 1200;

const talkSchema = z.object({
  id: z.string(),
  speed: z.number(),
  voices: z.record(z.string(), z.string()),
  scenes: z.array(
    z.object({
      picture: pictureSchema,
      lines: z
        .array(z.object({ voice: z.string(), en: z.string(), say: respellingsSchema.optional() }))
        .min(1),
    }),
  ),
});
type Talk = z.infer<typeof talkSchema>;

export async function buildTalks(studio: Studio, only: string[]): Promise<void> {
  const talks = (await readStarterYaml(TALKS_FOLDER, talkSchema)).map(({ content }) => content);
  const unknown = only.find((id) => !talks.some((talk) => talk.id === id));
  if (unknown) throw new Error(`There is no talk named ${unknown}.`);
  for (const talk of talks) {
    if (only.length === 0 || only.includes(talk.id)) await buildTalk(studio, talk);
  }
}

async function buildTalk(studio: Studio, talk: Talk): Promise<void> {
  const track = await recordTrack(studio.speak, spokenLines(talk), CLOSING_PAUSE_MS);
  const slides = [];
  let firstLine = 0;
  for (const [index, scene] of talk.scenes.entries()) {
    const startMs = index === 0 ? 0 : track.lines[firstLine]!.startMs - PICTURE_LEAD_MS;
    slides.push({ png: await renderScene(talk, index), startMs });
    firstLine += scene.lines.length;
  }
  const timings = { durationMs: track.durationMs, lines: track.lines };
  await save(join(TALKS_FOLDER, talk.id, 'video.mp4'), await encodeVideo(studio.ffmpegPath, slides, track));
  await save(join(TALKS_FOLDER, talk.id, 'thumbnail.jpg'), await renderThumbnail(talk));
  await save(join(TALKS_FOLDER, talk.id, 'timings.json'), `${JSON.stringify(timings)}\n`);
}

function spokenLines({ id, scenes, voices, speed }: Talk): TrackLine[] {
  return scenes.flatMap((scene) =>
    scene.lines.map((line, index) => {
      const voice = voices[line.voice];
      if (!voice) throw new Error(`${id}: the voice "${line.voice}" is not listed under voices`);
      return {
        text: respelled(line.en, line.say),
        voice,
        speed,
        pauseBeforeMs: linePauseMs(speed) + (index === 0 ? SCENE_CHANGE_MS : 0),
      };
    }),
  );
}

/** A slow talk is for beginners, who also need longer to take in each line. */
function linePauseMs(speed: number): number {
  if (speed < 0.9) return 950;
  return speed < 1 ? 650 : 450;
}
