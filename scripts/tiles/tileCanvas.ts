import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { TILE_SIZE } from '../../src/services/map/projection';
import { TILE_PIXEL_SIZE } from '../../src/services/map/tileSet';

import { applyPalette } from './palette';
import { formatColor, type Color } from './tileStyle';

export type TileContext = SKRSContext2D;

/** Returns a transparent tile's context, scaled to dp. */
export function createTileContext(): TileContext {
  const context = createCanvas(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE).getContext('2d');
  context.scale(TILE_PIXEL_SIZE / TILE_SIZE, TILE_PIXEL_SIZE / TILE_SIZE);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  return context;
}

/** Makes the pixels that `drawShape` covers transparent. */
export function eraseShape(context: TileContext, drawShape: () => void) {
  context.save();
  context.globalCompositeOperation = 'destination-out';
  context.fillStyle = context.strokeStyle = '#000000';
  drawShape();
  context.restore();
}

/** Sets the pixels that `drawShape` covers to `color`, where plain drawing would blend the two. */
export function replaceShape(context: TileContext, color: Color, drawShape: () => void) {
  eraseShape(context, drawShape);
  context.save();
  context.globalCompositeOperation = 'lighter';
  context.fillStyle = context.strokeStyle = formatColor(color);
  drawShape();
  context.restore();
}

export function encodeSolidTile(color: string): Promise<Buffer> {
  const size = { width: TILE_PIXEL_SIZE, height: TILE_PIXEL_SIZE };
  return sharp({ create: { ...size, channels: 3, background: color } })
    .png({ colors: 2 })
    .toBuffer();
}

/** Returns a PNG in the colours of `palette`, or null for a transparent tile. */
export async function encodeTile(context: TileContext, palette: Color[]): Promise<Buffer | null> {
  const { data, width, height } = context.getImageData(0, 0, TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
  const usedPixels = applyPalette(new Uint32Array(data.buffer), palette);
  if (usedPixels.size === 1 && usedPixels.has(0)) {
    return null;
  }
  // sharp derives the bit depth from `colors`. At its lowest effort it alters the colours.
  return sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } })
    .png({ colors: Math.max(usedPixels.size, 2), dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}
