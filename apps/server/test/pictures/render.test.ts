import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { z } from 'zod';
import { renderScene, renderThumbnail } from '../../tools/pictures/render';
import { pictureSchema, type Picture } from '../../tools/pictures/schema';

const TALKS_FOLDER = new URL('../../../../content/talks/', import.meta.url);
const talkSchema = z.object({ id: z.string(), scenes: z.array(z.object({ picture: pictureSchema })) });
const talkIds = readdirSync(TALKS_FOLDER, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

function renderPicture(picture: Picture) {
  return renderScene({ id: 'qr-code', scenes: [{ picture }] }, 0);
}

describe('talk pictures', () => {
  it.each(talkIds)('%s has a full frame for every scene and a thumbnail under 25 KB', async (id) => {
    const talk = talkSchema.parse(parse(readFileSync(new URL(`${id}/script.yaml`, TALKS_FOLDER), 'utf8')));
    for (const index of talk.scenes.keys()) {
      const frame = await sharp(await renderScene(talk, index)).metadata();
      expect(frame).toMatchObject({ format: 'png', width: 640, height: 360 });
    }
    const thumbnail = await renderThumbnail(talk);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 360 });
    expect(thumbnail.length).toBeLessThan(25_000);
  });

  it('refuses text that would be too small to read', async () => {
    await expect(renderPicture({ layout: 'quote', text: 'far too long '.repeat(40) })).rejects.toThrow(
      'too long to be legible',
    );
  });

  it('names a character that the font lacks', async () => {
    await expect(renderPicture({ layout: 'quote', text: 'Say 好' })).rejects.toThrow('no "好"');
  });

  it('names an icon that does not exist', async () => {
    await expect(
      renderPicture({ layout: 'hero', icon: 'unicorn', headline: 'A', note: 'B' }),
    ).rejects.toThrow('no icon named "unicorn"');
  });
});
