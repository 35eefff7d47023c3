import { lettering } from './lettering';
import type { Palette, PictureOf } from './schema';
import { disc, FRAME, icon, rectangle } from './shapes';

function titledPage(title: string, { deep, pale }: Palette): string[] {
  return [
    rectangle(FRAME, pale),
    lettering(title, { x: 32, y: 26, width: 576, height: 52 }, { size: 38, colour: deep, centred: true }),
  ];
}

export function drawComparison(picture: PictureOf<'compare'>, palette: Palette): string[] {
  const panels = picture.sides.flatMap((side, index) => {
    const [ground, colour] = index === 0 ? [palette.deep, palette.pale] : [palette.bright, palette.deep];
    const left = index * 320;
    const column = { x: left + 18, width: 284, height: 44 };
    return [
      rectangle({ x: left, y: 100, width: 320, height: 260 }, ground),
      icon(side.icon, left + 160, 178, 108, colour),
      lettering(side.label, { ...column, y: 246 }, { size: 32, colour, centred: true }),
      lettering(side.note, { ...column, y: 288 }, { size: 28, colour, centred: true, weight: 'medium' }),
    ];
  });
  return [...titledPage(picture.title, palette), ...panels];
}

export function drawSteps(picture: PictureOf<'steps'>, palette: Palette): string[] {
  const { deep, pale, bright } = palette;
  const steps = picture.steps.flatMap((step, index) => {
    const centreX = 116 + index * 204;
    const isLast = index === picture.steps.length - 1;
    const labelBox = { x: centreX - 96, y: 266, width: 192, height: 50 };
    return [
      disc(centreX, 182, 74, isLast ? bright : deep),
      icon(step.icon, centreX, 182, 88, isLast ? deep : pale),
      isLast ? '' : icon('chevron-forward', centreX + 102, 182, 44, deep),
      lettering(step.label, labelBox, { size: 26, colour: deep, centred: true }),
    ];
  });
  return [...titledPage(picture.title, palette), ...steps];
}

export function drawBars(picture: PictureOf<'bars'>, palette: Palette): string[] {
  const { deep, bright } = palette;
  const longestBar = 400;
  const largestAmount = Math.max(...picture.bars.map((bar) => bar.amount));
  const rowHeight = 246 / picture.bars.length;
  const height = rowHeight / 2;
  const rows = picture.bars.flatMap((bar, index) => {
    const top = 88 + index * rowHeight;
    const width = (bar.amount / largestAmount) * longestBar;
    const isLast = index === picture.bars.length - 1;
    return [
      lettering(
        bar.label,
        { x: 36, y: top, width: longestBar, height: 38 },
        { size: 26, colour: deep, weight: 'medium' },
      ),
      rectangle({ x: 36, y: top + 38, width, height }, isLast ? bright : deep, 6),
      lettering(bar.figure, { x: 50 + width, y: top + 38, width: 176, height }, { size: 34, colour: deep }),
    ];
  });
  return [...titledPage(picture.title, palette), ...rows];
}
