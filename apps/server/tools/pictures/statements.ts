import { lettering } from './lettering';
import type { Palette, PictureOf } from './schema';
import { disc, FRAME, icon, rectangle } from './shapes';

export function drawHero(picture: PictureOf<'hero'>, { deep, pale, bright }: Palette): string[] {
  return [
    rectangle(FRAME, deep),
    disc(70, 180, 210, bright),
    icon(picture.icon, 132, 180, 180, deep),
    lettering(picture.headline, { x: 312, y: 56, width: 296, height: 156 }, { size: 42, colour: pale }),
    lettering(
      picture.note,
      { x: 312, y: 220, width: 296, height: 72 },
      { size: 28, colour: bright, weight: 'medium' },
    ),
  ];
}

export function drawNumber(picture: PictureOf<'number'>, { deep, pale, bright }: Palette): string[] {
  const style = { colour: deep, centred: true };
  return [
    rectangle(FRAME, bright),
    disc(320, 78, 52, deep),
    icon(picture.icon, 320, 78, 62, pale),
    lettering(picture.figure, { x: 32, y: 132, width: 576, height: 134 }, { ...style, size: 112 }),
    lettering(
      picture.note,
      { x: 32, y: 264, width: 576, height: 72 },
      { ...style, size: 30, weight: 'medium' },
    ),
  ];
}

export function drawQuote(picture: PictureOf<'quote'>, { deep, pale, bright }: Palette): string[] {
  return [
    rectangle(FRAME, deep),
    lettering('“', { x: 44, y: 0, width: 120, height: 220 }, { size: 180, colour: bright }),
    lettering(picture.text, { x: 52, y: 116, width: 540, height: 176 }, { size: 54, colour: pale }),
    rectangle({ x: 0, y: 336, width: FRAME.width, height: 24 }, bright),
  ];
}

function speaker(centreX: number, facing: 1 | -1, colour: string, ground: string): string[] {
  const microphoneX = centreX + facing * 108;
  return [
    disc(centreX, 372, 74, colour),
    disc(centreX, 250, 44, colour),
    disc(centreX + facing * 2, 244, 5, ground),
    disc(centreX + facing * 26, 244, 5, ground),
    `<path d="M${centreX + facing * 14 - 12} 262a12 12 0 0 0 24 0z" fill="${ground}"/>`,
    icon('mic', microphoneX, 300, 76, colour),
    rectangle({ x: microphoneX - 3, y: 330, width: 6, height: 30 }, colour),
  ];
}

export function drawSpeakers(picture: PictureOf<'speakers'>, { deep, pale, bright }: Palette): string[] {
  return [
    rectangle(FRAME, deep),
    rectangle({ x: 48, y: 28, width: 544, height: 140 }, pale, 28),
    `<path d="M170 166h56l-48 40z" fill="${pale}"/>`,
    lettering(
      picture.question,
      { x: 76, y: 38, width: 488, height: 120 },
      { size: 42, colour: deep, centred: true },
    ),
    ...speaker(124, 1, pale, deep),
    ...speaker(516, -1, bright, deep),
  ];
}
