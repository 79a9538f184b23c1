import type RBush from 'rbush';
import { getWorldSize, projectCoordinate, TILE_SIZE } from '../../src/services/map/projection';
import { DATA_BOUNDS, type TileAddress } from '../../src/services/map/tileSet';
import { drawLabelBackgrounds, drawLabelTexts } from './drawLabels';
import { TILE_EXTENT, type MapLayers } from './mapData';
import type { PlacedLabel } from './placeLabels';
import { createTileContext, replaceShape, type TileContext } from './tileCanvas';
import {
  COLORS,
  formatColor,
  LINE_STYLES,
  RIVER_STYLES,
  SHADED_AREAS,
  type LineStyle,
} from './tileStyle';

const POINT_FEATURE_TYPE = 1;
const FADE_START_LATITUDE = -37.5;
const DP_PER_UNIT = TILE_SIZE / TILE_EXTENT;

/** Makes a layer's features one path, so that translucent ones do not darken where they cross. */
function traceLayer(
  context: TileContext,
  layer: MapLayers[keyof MapLayers],
  { z, x, y }: TileAddress,
) {
  context.beginPath();
  for (const feature of layer.getTile(z, x, y)?.features ?? []) {
    const parts = feature.type === POINT_FEATURE_TYPE ? [] : feature.geometry;
    for (const part of parts) {
      part.forEach(([pointX, pointY], index) =>
        context[index === 0 ? 'moveTo' : 'lineTo'](pointX * DP_PER_UNIT, pointY * DP_PER_UNIT),
      );
    }
  }
}

function drawLines(
  context: TileContext,
  styles: LineStyle[],
  layers: MapLayers,
  address: TileAddress,
) {
  for (const { layer, color, widths, dashPattern = [] } of styles) {
    const width = widths[address.z];
    if (width) {
      traceLayer(context, layers[layer], address);
      context.lineWidth = width;
      context.setLineDash(dashPattern);
      replaceShape(context, color, () => context.stroke());
    }
  }
}

function drawTerrain(context: TileContext, layers: MapLayers, address: TileAddress) {
  for (const { layer, minZoom, maxZoom } of SHADED_AREAS) {
    if (address.z >= minZoom && address.z <= maxZoom) {
      traceLayer(context, layers[layer], address);
      context.fillStyle = formatColor(COLORS.shade);
      context.fill();
    }
  }
  drawLines(context, RIVER_STYLES, layers, address);

  traceLayer(context, layers.lakes, address);
  replaceShape(context, COLORS.water, () => context.fill());

  // The sea is the tile's square with the land as holes.
  traceLayer(context, layers.land, address);
  context.rect(0, 0, TILE_SIZE, TILE_SIZE);
  replaceShape(context, COLORS.water, () => context.fill('evenodd'));
}

/** The land data ends in a straight line across Patagonia, which a tall view shows. */
function fadeSouthernEdge(context: TileContext, { z, y }: TileAddress) {
  const getTileY = (lat: number) =>
    projectCoordinate({ lat, lon: 0 }).y * getWorldSize(z) - y * TILE_SIZE;
  const [red, green, blue, waterAlpha] = COLORS.water;
  const steps = [
    ['destination-out', 1],
    ['lighter', waterAlpha],
  ] as const;
  for (const [operation, endAlpha] of steps) {
    const gradient = context.createLinearGradient(
      0,
      getTileY(FADE_START_LATITUDE),
      0,
      getTileY(DATA_BOUNDS.south),
    );
    gradient.addColorStop(0, formatColor([red, green, blue, 0]));
    gradient.addColorStop(1, formatColor([red, green, blue, endAlpha]));
    context.save();
    context.globalCompositeOperation = operation;
    context.fillStyle = gradient;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    context.restore();
  }
}

export function drawFeatureTile(
  layers: MapLayers,
  labels: RBush<PlacedLabel>,
  address: TileAddress,
): TileContext {
  // The lines have their own canvas, so that a label's halo erases them and not the sea.
  const lineContext = createTileContext();
  drawLines(lineContext, LINE_STYLES, layers, address);
  drawLabelBackgrounds(lineContext, labels, address);

  const context = createTileContext();
  drawTerrain(context, layers, address);
  context.drawImage(lineContext.canvas, 0, 0, TILE_SIZE, TILE_SIZE);
  fadeSouthernEdge(context, address);
  drawLabelTexts(context, labels, address, 'light');
  return context;
}

export function drawDarkLabelTile(labels: RBush<PlacedLabel>, address: TileAddress): TileContext {
  const context = createTileContext();
  drawLabelTexts(context, labels, address, 'dark');
  return context;
}
