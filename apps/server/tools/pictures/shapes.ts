import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const FRAME = { x: 0, y: 0, width: 640, height: 360 };

export type Box = typeof FRAME;

const ICON_FOLDER = join(dirname(createRequire(import.meta.url).resolve('ionicons')), 'svg');

export function rectangle({ x, y, width, height }: Box, colour: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${colour}"/>`;
}

export function disc(centreX: number, centreY: number, radius: number, colour: string): string {
  return `<circle cx="${centreX}" cy="${centreY}" r="${radius}" fill="${colour}"/>`;
}

export function icon(name: string, centreX: number, centreY: number, size: number, colour: string): string {
  const file = join(ICON_FOLDER, `${name}.svg`);
  if (!existsSync(file)) throw new Error(`Ionicons has no icon named "${name}"`);
  const place = `x="${centreX - size / 2}" y="${centreY - size / 2}" width="${size}" height="${size}"`;
  return readFileSync(file, 'utf8').replace('<svg ', `<svg ${place} fill="${colour}" color="${colour}" `);
}
