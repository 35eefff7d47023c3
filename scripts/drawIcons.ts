import sharp from 'sharp';
import { colors } from '../apps/mobile/src/lib/theme';

const ASSETS = 'apps/mobile/assets';

/** `share` is the mark's part of the width. Android's launchers may crop all but the middle 61%. */
const ICONS = [
  { file: 'icon.png', size: 1024, share: 0.64, corner: 0 },
  { file: 'badge.png', size: 384, share: 0.66, corner: 0.25 },
  { file: 'icon-foreground.png', size: 1024, share: 0.44 },
  { file: 'notification-icon.png', size: 96, share: 0.96 },
];

for (const { file, size, share, corner } of ICONS) {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${corner * size}" fill="${colors.primary}"/>`;
  const mark = await sharp(`${ASSETS}/mark.svg`, { density: 72 * ((size * share) / 100) }).toBuffer();
  await sharp(Buffer.from(`<svg width="${size}" height="${size}">${ground}</svg>`))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(`${ASSETS}/${file}`);
}
