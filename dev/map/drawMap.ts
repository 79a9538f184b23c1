import { getViewPoint, getVisibleArea, type Camera } from '../../src/services/map/camera';
import {
  MAP_COLORS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  type MapColorScheme,
} from '../../src/services/map/mapStyle';
import { getWorldSize } from '../../src/services/map/projection';
import { getTilePath, getTileTemplates, listTiles } from '../../src/services/map/tileSet';
import type { RouteScene } from '../../src/services/map/useRouteScene';
import { getTileImage, loadTileImage } from './tileImages';

export interface MapFrame {
  scene: RouteScene;
  camera: Camera;
  colorScheme: MapColorScheme;
}

/** Lists the images in view, bottom layer first. */
function listVisibleTiles({ scene, camera, colorScheme }: MapFrame) {
  const addresses = listTiles(getVisibleArea(camera, scene.size), Math.round(camera.zoom));
  return getTileTemplates(colorScheme).flatMap(template =>
    addresses.map(address => ({ ...address, path: getTilePath(template, address) })),
  );
}

export async function loadVisibleTiles(frame: MapFrame): Promise<void> {
  await Promise.all(listVisibleTiles(frame).map(tile => loadTileImage(tile.path)));
}

function drawTiles(context: CanvasRenderingContext2D, frame: MapFrame, pixelRatio: number) {
  const area = getVisibleArea(frame.camera, frame.scene.size);
  const worldPixelCount = getWorldSize(frame.camera.zoom) * pixelRatio;
  context.imageSmoothingQuality = 'high';
  for (const { z, x, y, path } of listVisibleTiles(frame)) {
    // Translucent tiles show a seam unless their edges fall on whole pixels.
    const getEdge = (index: number, origin: number) =>
      Math.round((index / 2 ** z - origin) * worldPixelCount);
    const left = getEdge(x, area.left);
    const top = getEdge(y, area.top);
    const image = getTileImage(path);
    if (image) {
      context.drawImage(
        image,
        left,
        top,
        getEdge(x + 1, area.left) - left,
        getEdge(y + 1, area.top) - top,
      );
    }
  }
}

function drawRoute(context: CanvasRenderingContext2D, { scene, camera, colorScheme }: MapFrame) {
  context.beginPath();
  for (const vertex of scene.line) {
    const { x, y } = getViewPoint(vertex, camera, scene.size);
    context.lineTo(x, y);
  }
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = MAP_COLORS[colorScheme].routeCasing;
  context.lineWidth = ROUTE_CASING_WIDTH;
  context.stroke();
  context.strokeStyle = MAP_COLORS[colorScheme].route;
  context.lineWidth = ROUTE_WIDTH;
  context.stroke();
}

/** Resizes `canvas`, draws the loaded tiles and the route, and returns its context, scaled to dp. */
export function drawMap(canvas: HTMLCanvasElement, frame: MapFrame, pixelRatio: number) {
  canvas.width = Math.round(frame.scene.size.width * pixelRatio);
  canvas.height = Math.round(frame.scene.size.height * pixelRatio);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The map canvas has no 2D context.');
  }
  drawTiles(context, frame, pixelRatio);
  context.scale(pixelRatio, pixelRatio);
  drawRoute(context, frame);
  return context;
}
