/** Conversions between the shared camera and react-native-maps' regions. */
import type { LatLng, Region } from 'react-native-maps';
import { constrainCamera, type Camera, type Size } from '../map/camera';
import {
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
  type Coordinate,
} from '../map/projection';

/** The platforms round a requested camera; correcting that difference would never end. */
const ZOOM_TOLERANCE = 0.15;
const CENTER_TOLERANCE_DP = 16;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/**
 * Returns a thin strip as wide as the view. Android centres a region's bounds and iOS its centre
 * coordinate; the two agree only when the region has almost no height.
 */
export function convertToRegion(camera: Camera, size: Size): Region {
  const longitudeDelta = (360 * size.width) / getWorldSize(camera.zoom);
  return {
    ...convertToLatLng(unprojectPoint(camera)),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

/** Returns the region to move to when a gesture has left the permitted range, otherwise null. */
export function getCorrectedRegion(
  center: LatLng,
  longitudeDelta: number,
  size: Size,
): Region | null {
  const camera = {
    ...projectCoordinate({ lat: center.latitude, lon: center.longitude }),
    zoom: Math.log2((360 * size.width) / (longitudeDelta * getWorldSize(0))),
  };
  const permitted = constrainCamera(camera, size);
  const distanceDp =
    Math.hypot(permitted.x - camera.x, permitted.y - camera.y) * getWorldSize(permitted.zoom);
  const isPermitted =
    distanceDp <= CENTER_TOLERANCE_DP && Math.abs(permitted.zoom - camera.zoom) <= ZOOM_TOLERANCE;
  return isPermitted ? null : convertToRegion(permitted, size);
}
