/**
 * Fixed palettes. A palette fitted to each tile shifts the flat colours slightly, which shows as
 * a seam between tiles.
 */
import { COLORS, type Color } from './tileStyle';

const TRANSPARENT: Color = [0, 0, 0, 0];

/** Returns `color` at `stepCount` even opacities, for antialiased edges. */
function createRamp([red, green, blue, alpha]: Color, stepCount: number): Color[] {
  return Array.from({ length: stepCount }, (_, index) => [
    red,
    green,
    blue,
    (alpha * (index + 1)) / stepCount,
  ]);
}

/** Returns the colours between `from` and `to`, which are `stepCount` steps apart. */
function createBlend(from: Color, to: Color, stepCount: number): Color[] {
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const toShare = (index + 1) / stepCount;
    const fromAlpha = from[3] * (1 - toShare);
    const toAlpha = to[3] * toShare;
    const mixChannel = (channel: 0 | 1 | 2) =>
      Math.round((from[channel] * fromAlpha + to[channel] * toAlpha) / (fromAlpha + toAlpha));
    return [mixChannel(0), mixChannel(1), mixChannel(2), fromAlpha + toAlpha];
  });
}

export const FEATURE_PALETTE: Color[] = [
  TRANSPARENT,
  COLORS.river,
  COLORS.shade,
  COLORS.minorRoad,
  COLORS.shieldText,
  ...createRamp(COLORS.water, 2),
  ...createBlend(COLORS.shade, COLORS.water, 6),
  ...createRamp(COLORS.border, 2),
  ...createRamp(COLORS.corridor, 3),

  ...createRamp(COLORS.text, 4),
];

export const DARK_LABEL_PALETTE: Color[] = [TRANSPARENT, ...createRamp(COLORS.darkSchemeText, 3)];

/** Compares premultiplied colours, as the hue of a nearly transparent pixel barely shows. */
function getDistance(first: Color, second: Color): number {
  const getDifference = (channel: 0 | 1 | 2) =>
    first[channel] * first[3] - second[channel] * second[3];
  return Math.hypot(
    getDifference(0),
    getDifference(1),
    getDifference(2),
    255 * (first[3] - second[3]),
  );
}

/** A pixel is four RGBA bytes read as one little-endian integer. */
function findNearestPixel(pixel: number, palette: Color[]): number {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(pixel);
  const [red = 0, green = 0, blue = 0, alpha = 0] = bytes;
  const color: Color = [red, green, blue, alpha / 255];
  const nearest = palette.reduce((best, entry) =>
    getDistance(entry, color) < getDistance(best, color) ? entry : best,
  );
  return Buffer.from([
    nearest[0],
    nearest[1],
    nearest[2],
    Math.round(nearest[3] * 255),
  ]).readUInt32LE();
}

/** Replaces each pixel with the nearest colour of `palette`, and returns the set of those used. */
export function applyPalette(pixels: Uint32Array, palette: Color[]): Set<number> {
  const nearestPixels = new Map<number, number>();
  let pixel: number | undefined;
  let nearestPixel = 0;
  for (let index = 0; index < pixels.length; index++) {
    // Most pixels repeat the one before.
    if (pixels[index] !== pixel) {
      pixel = pixels[index] ?? 0;
      nearestPixel = nearestPixels.get(pixel) ?? findNearestPixel(pixel, palette);
      nearestPixels.set(pixel, nearestPixel);
    }
    pixels[index] = nearestPixel;
  }
  return new Set(nearestPixels.values());
}
