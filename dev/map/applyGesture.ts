import { constrainCamera, type Camera, type Size } from '../../src/services/map/camera';
import { getWorldSize } from '../../src/services/map/projection';
import type { MapGesture } from './attachGestures';

/** Returns the camera that shows, at `gesture.to`, the place that was at `gesture.from`. */
export function applyGesture(camera: Camera, gesture: MapGesture, size: Size): Camera {
  const { zoom } = constrainCamera({ ...camera, zoom: camera.zoom + gesture.zoomDelta }, size);
  const getShift = (from: number, to: number, length: number) =>
    (from - length / 2) / getWorldSize(camera.zoom) - (to - length / 2) / getWorldSize(zoom);
  const x = camera.x + getShift(gesture.from.x, gesture.to.x, size.width);
  const y = camera.y + getShift(gesture.from.y, gesture.to.y, size.height);
  return constrainCamera({ x, y, zoom }, size);
}
