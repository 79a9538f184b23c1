import type RBush from 'rbush';
import type { MapColorScheme } from '../../src/services/map/mapStyle';
import { TILE_SIZE } from '../../src/services/map/projection';
import type { TileAddress } from '../../src/services/map/tileSet';
import { getLabelFont } from './fonts';
import { expandBox, hasDot, type PlacedLabel } from './placeLabels';
import { eraseShape, type TileContext } from './tileCanvas';
import { COLORS, formatColor, HALO_WIDTH, LABEL_STYLES, TOWN_DOT_RADIUS } from './tileStyle';

/** The distance from a line's centre to its baseline, as a share of the font size. */
const BASELINE_OFFSET = 0.36;
const SHIELD_CORNER_RADIUS = 3;

/** Calls `drawLabel` for each label that reaches into the tile, with the world's origin and its font set. */
function forEachLabel(
  context: TileContext,
  labels: RBush<PlacedLabel>,
  { x, y }: TileAddress,
  drawLabel: (label: PlacedLabel) => void,
) {
  const minX = x * TILE_SIZE;
  const minY = y * TILE_SIZE;
  const tileBox = { minX, minY, maxX: minX + TILE_SIZE, maxY: minY + TILE_SIZE };
  context.save();
  context.translate(-minX, -minY);
  context.textAlign = 'center';
  for (const label of labels.search(expandBox(tileBox, HALO_WIDTH))) {
    context.font = getLabelFont(label.kind);
    drawLabel(label);
  }
  context.restore();
}

function getBaseline({ textCenter, kind }: PlacedLabel): number {
  return textCenter.y + LABEL_STYLES[kind].size * BASELINE_OFFSET;
}

function traceDot(context: TileContext, { anchor }: PlacedLabel) {
  context.beginPath();
  context.arc(anchor.x, anchor.y, TOWN_DOT_RADIUS, 0, 2 * Math.PI);
}

/** Erases the lines behind each label, which serves as a halo on any land colour. */
export function drawLabelBackgrounds(
  context: TileContext,
  labels: RBush<PlacedLabel>,
  address: TileAddress,
) {
  forEachLabel(context, labels, address, label => {
    if (label.kind === 'shield') {
      context.beginPath();
      context.roundRect(label.minX, label.minY, label.width, label.height, SHIELD_CORNER_RADIUS);
      eraseShape(context, () => context.fill());
      context.lineWidth = 0.75;
      context.strokeStyle = formatColor(COLORS.corridor);
      context.stroke();
      return;
    }
    context.lineWidth = HALO_WIDTH;
    eraseShape(context, () =>
      context.strokeText(label.text, label.textCenter.x, getBaseline(label)),
    );
  });
}

export function drawLabelTexts(
  context: TileContext,
  labels: RBush<PlacedLabel>,
  address: TileAddress,
  colorScheme: MapColorScheme,
) {
  forEachLabel(context, labels, address, label => {
    context.fillStyle = formatColor(
      colorScheme === 'dark' ? COLORS.darkSchemeText : LABEL_STYLES[label.kind].color,
    );
    context.fillText(label.text, label.textCenter.x, getBaseline(label));
    if (hasDot(label)) {
      traceDot(context, label);
      context.fill();
    }
  });
}
