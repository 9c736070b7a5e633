// Renders the item 9 drawings in assets/art to the PNGs that the app bundles.
// Run after editing a drawing: node scripts/render-pictures.mjs
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './lib/run.mjs';

const outDir = join(ROOT, 'src/state/content/pictures');

// The full sizes stay sharp when a card is zoomed to 5x.
const pictures = [
  { svg: 'scene', png: 'scene', width: 3600, height: 2400 },
  { svg: 'scene', png: 'scene-thumb', width: 360, height: 240 },
  { svg: 'objects', png: 'objects', width: 2250, height: 3000 },
  { svg: 'objects', png: 'objects-thumb', width: 180, height: 240 },
];

await mkdir(outDir, { recursive: true });

for (const { svg, png, width, height } of pictures) {
  const { size } = await sharp(join(ROOT, 'assets/art', `${svg}.svg`))
    .resize(width, height)
    .flatten({ background: '#fff' })
    .greyscale()
    // Sixteen undithered greys keep the edges smooth and the files small.
    .png({ palette: true, colours: 16, dither: 0, compressionLevel: 9 })
    .toFile(join(outDir, `${png}.png`));
  console.log(`${png}.png ${width}x${height} ${Math.round(size / 1024)} KB`);
}
