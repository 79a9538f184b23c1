/**
 * Every colour but the text's is translucent, so that one set of tiles suits both the light and
 * the dark land colour. Sizes are in dp.
 */
import type { MapLayers } from './mapData';

/** Red, green and blue from 0 to 255, then alpha from 0 to 1. */
export type Color = readonly [number, number, number, number];

export const COLORS = {
  water: [20, 125, 240, 0.2],
  river: [20, 125, 240, 0.26],
  shade: [130, 130, 135, 0.14],
  border: [122, 118, 155, 0.64],
  minorRoad: [130, 135, 145, 0.34],
  highway: [226, 162, 58, 0.4],
  corridor: [226, 162, 58, 0.6],
  text: [58, 68, 83, 1],
  mutedText: [58, 68, 83, 0.75],
  shieldText: [122, 84, 16, 1],
  darkSchemeText: [203, 210, 221, 1],
} satisfies Record<string, Color>;

export function formatColor(color: Color): string {
  return `rgba(${color.join(', ')})`;
}

interface AreaStyle {
  layer: keyof MapLayers;
  minZoom: number;
  maxZoom: number;
}

export const SHADED_AREAS: AreaStyle[] = [
  { layer: 'neighbors', minZoom: 0, maxZoom: 6 },
  { layer: 'urbanAreas', minZoom: 7, maxZoom: Infinity },
];

export interface LineStyle {
  layer: keyof MapLayers;
  color: Color;
  /** By zoom level; the line is hidden at the others. Under 0.55 dp it would be drawn speckled. */
  widths: Partial<Record<number, number>>;
  dashPattern?: number[];
}

export const RIVER_STYLES: LineStyle[] = [
  { layer: 'minorRivers', color: COLORS.river, widths: { 5: 0.6, 6: 0.8, 7: 1, 8: 1.4, 9: 1.8 } },
  {
    layer: 'majorRivers',
    color: COLORS.river,
    widths: { 3: 0.6, 4: 0.8, 5: 1.2, 6: 1.7, 7: 2.3, 8: 3, 9: 3.8 },
  },
];

/** Bottom first. */
export const LINE_STYLES: LineStyle[] = [
  { layer: 'stateBorders', color: COLORS.minorRoad, widths: { 2: 0.55, 3: 0.7, 4: 1 } },
  {
    layer: 'stateBorders',
    color: COLORS.border,
    widths: { 5: 0.7, 6: 0.8, 7: 0.9, 8: 1, 9: 1 },
    dashPattern: [3, 2.5],
  },
  {
    layer: 'countryBorders',
    color: COLORS.border,
    widths: { 2: 0.55, 3: 0.65, 4: 0.9, 5: 1.1, 6: 1.2, 7: 1.3, 8: 1.4, 9: 1.5 },
  },
  { layer: 'secondary', color: COLORS.minorRoad, widths: { 6: 0.55, 7: 0.75, 8: 1, 9: 1.2 } },
  {
    layer: 'unpaved',
    color: COLORS.highway,
    widths: { 4: 0.55, 5: 0.55, 6: 0.6, 7: 0.8, 8: 0.9, 9: 1 },
  },
  { layer: 'highway', color: COLORS.highway, widths: { 5: 0.6, 6: 0.9, 7: 1.25, 8: 1.6, 9: 2 } },
  { layer: 'corridor', color: COLORS.highway, widths: { 3: 0.55, 4: 0.9 } },
  { layer: 'corridor', color: COLORS.corridor, widths: { 5: 1, 6: 1.4, 7: 1.8, 8: 2.2, 9: 2.6 } },
];

export const FONT_FAMILY = 'Roboto';

export const LABEL_STYLES = {
  city: { weight: 500, size: 11.5, color: COLORS.text },
  town: { weight: 400, size: 10.5, color: COLORS.text },
  region: { weight: 400, size: 9.5, color: COLORS.mutedText },
  shield: { weight: 500, size: 8.5, color: COLORS.shieldText },
};

export type LabelKind = keyof typeof LABEL_STYLES;

export const TOWN_DOT_RADIUS = 1.75;
export const HALO_WIDTH = 3;
