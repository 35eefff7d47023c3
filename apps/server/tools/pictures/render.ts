import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawBars, drawComparison, drawSteps } from './diagrams';
import { paletteSchema, type Palette, type Picture } from './schema';
import { FRAME } from './shapes';
import { drawHero, drawNumber, drawQuote, drawSpeakers } from './statements';

interface IllustratedTalk {
  id: string;
  scenes: { picture: Picture }[];
}

const TALKS_FOLDER = new URL('../../../../content/talks/', import.meta.url);

function readArtwork(talk: IllustratedTalk, name: string): Promise<Buffer> {
  return readFile(new URL(`${talk.id}/${name}`, TALKS_FOLDER));
}

function draw(picture: Exclude<Picture, { layout: 'cover' }>, palette: Palette): string[] {
  switch (picture.layout) {
    case 'hero':
      return drawHero(picture, palette);
    case 'number':
      return drawNumber(picture, palette);
    case 'quote':
      return drawQuote(picture, palette);
    case 'speakers':
      return drawSpeakers(picture, palette);
    case 'compare':
      return drawComparison(picture, palette);
    case 'steps':
      return drawSteps(picture, palette);
    case 'bars':
      return drawBars(picture, palette);
  }
}

async function sceneSvg(talk: IllustratedTalk, picture: Picture): Promise<Buffer> {
  if (picture.layout === 'cover') return readArtwork(talk, 'cover.svg');
  const palette = paletteSchema.parse(JSON.parse(String(await readArtwork(talk, 'palette.json'))));
  const shapes = draw(picture, palette).join('');
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FRAME.width} ${FRAME.height}">${shapes}</svg>`,
  );
}

function rasterise(svg: Buffer) {
  return sharp(svg).resize(FRAME.width, FRAME.height).flatten();
}

export async function renderScene(talk: IllustratedTalk, sceneIndex: number): Promise<Buffer> {
  const scene = talk.scenes[sceneIndex];
  if (!scene) throw new Error(`The talk "${talk.id}" has no scene ${sceneIndex}`);
  return rasterise(await sceneSvg(talk, scene.picture))
    .png()
    .toBuffer();
}

export async function renderThumbnail(talk: IllustratedTalk): Promise<Buffer> {
  const cover = await readArtwork(talk, 'cover.svg');
  return rasterise(cover).jpeg({ quality: 74, mozjpeg: true, chromaSubsampling: '4:4:4' }).toBuffer();
}
