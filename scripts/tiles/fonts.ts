import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { FONT_FAMILY, LABEL_STYLES, type LabelKind } from './tileStyle';

// The font comes from a package, so that every machine draws the same tiles.
for (const weight of new Set(Object.values(LABEL_STYLES).map(style => style.weight))) {
  const fontPath = require.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`);
  GlobalFonts.registerFromPath(fontPath, `${FONT_FAMILY} ${weight}`);
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function getLabelFont(kind: LabelKind): string {
  const { weight, size } = LABEL_STYLES[kind];
  return `${size}px "${FONT_FAMILY} ${weight}"`;
}

export function measureTextWidth(text: string, kind: LabelKind): number {
  measuringContext.font = getLabelFont(kind);
  return measuringContext.measureText(text).width;
}
