// Renders every PNG in frontend/assets/images from mark.svg. Usage: node dev/scripts/generate-icons.js
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const IMAGE_DIRECTORY_URL = new URL('../../frontend/assets/images/', import.meta.url);
const GOLD = '#D4AF37';
const NAVY = '#0A1628';
const WHITE = '#FFFFFF';

// Android masks the adaptive icon and the splash icon to a circle, which must contain the mark.
// It reads only the alpha channel of the monochrome and notification icons.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markSize: 600, backgroundColor: NAVY },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, markSize: 432 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, markSize: 432, color: WHITE },
  { fileName: 'notification-icon.png', size: 96, markSize: 84, color: WHITE },
  { fileName: 'splash-icon.png', size: 1024, markSize: 640 },
  { fileName: 'mark.png', size: 288, markSize: 288 },
];

async function renderImage(markSvg, { fileName, size, markSize, color = GOLD, backgroundColor }) {
  const margin = (size - markSize) / 2;
  const image = sharp(Buffer.from(markSvg.replaceAll(GOLD, color)))
    .resize(markSize)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: backgroundColor ?? 'transparent',
    });
  if (backgroundColor) {
    // The App Store rejects an icon that has an alpha channel.
    image.flatten({ background: backgroundColor });
  }
  await image
    .png({ palette: !backgroundColor, compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, IMAGE_DIRECTORY_URL)));
}

const markSvg = await readFile(new URL('mark.svg', IMAGE_DIRECTORY_URL), 'utf8');
await Promise.all(IMAGES.map((image) => renderImage(markSvg, image)));
