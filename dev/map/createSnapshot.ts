/** A canvas cannot capture DOM nodes, so this file paints the pins and the credit itself. */
import { getViewPoint } from '../../src/services/map/camera';
import { CREDIT_LAYOUT, MAP_COLORS, MAP_CREDIT } from '../../src/services/map/mapStyle';
import {
  getMapPinScale,
  getPinShape,
  PIN_OUTLINE_WIDTH,
  PIN_SIZE,
  PIN_TAIL_HEIGHT,
  PIN_TEXT_COLOR,
} from '../../src/services/map/pins';
import { WAYPOINT_COLORS } from '../../src/theme/colors';
import { drawMap, loadVisibleTiles, type MapFrame } from './drawMap';

const SNAPSHOT_PIXEL_RATIO = 3;
const FONT_FAMILY = 'Roboto, system-ui, sans-serif';

function drawPins(context: CanvasRenderingContext2D, { scene, camera }: MapFrame) {
  for (const pin of scene.pins) {
    const { x, y } = getViewPoint(pin, camera, scene.size);
    const { borderRadius, fontSize } = getPinShape(pin.kind);
    const top = -PIN_TAIL_HEIGHT - PIN_SIZE;
    context.save();
    context.translate(x, y);
    context.scale(getMapPinScale(pin.kind), getMapPinScale(pin.kind));

    const badge = new Path2D();
    badge.roundRect(-PIN_SIZE / 2, top, PIN_SIZE, PIN_SIZE, borderRadius);
    context.strokeStyle = PIN_TEXT_COLOR;
    context.lineWidth = 2 * PIN_OUTLINE_WIDTH;
    context.stroke(badge);

    const tail = new Path2D();
    tail.moveTo(0, 0);
    tail.lineTo(-1.5 * PIN_TAIL_HEIGHT, -2 * PIN_TAIL_HEIGHT);
    tail.lineTo(1.5 * PIN_TAIL_HEIGHT, -2 * PIN_TAIL_HEIGHT);
    context.fillStyle = WAYPOINT_COLORS[pin.kind];
    context.fill(tail);
    context.fill(badge);

    context.fillStyle = PIN_TEXT_COLOR;
    context.font = `700 ${fontSize}px ${FONT_FAMILY}`;
    context.fillText(pin.label, 0, top + PIN_SIZE / 2 + 1);
    context.restore();
  }
}

function drawCredit(context: CanvasRenderingContext2D, { scene, colorScheme }: MapFrame) {
  const { fontSize, height, padding, cornerRadius } = CREDIT_LAYOUT;
  context.font = `${fontSize}px ${FONT_FAMILY}`;
  const width = context.measureText(MAP_CREDIT).width + 2 * padding;
  context.fillStyle = MAP_COLORS[colorScheme].creditBackground;
  context.beginPath();
  context.roundRect(scene.size.width - width, 0, width, height, [0, 0, 0, cornerRadius]);
  context.fill();
  context.fillStyle = MAP_COLORS[colorScheme].credit;
  context.fillText(MAP_CREDIT, scene.size.width - width / 2, height / 2 + 0.5);
}

/** Waits for the tiles in view and returns the whole map as a PNG data URI. */
export async function createSnapshot(frame: MapFrame): Promise<string> {
  await Promise.all([loadVisibleTiles(frame), document.fonts.ready]);
  const canvas = document.createElement('canvas');
  const context = drawMap(canvas, frame, SNAPSHOT_PIXEL_RATIO);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  drawPins(context, frame);
  drawCredit(context, frame);
  return canvas.toDataURL('image/png');
}
