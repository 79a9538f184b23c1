import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import type { Waypoint } from '../../domain/routingApi';
import { fitCamera, type Camera, type Size } from './camera';
import { decodeRoute } from './decodeRoute';
import { createPins } from './pins';
import type { Coordinate } from './projection';
import type { RouteMapProps } from '../types';

export interface RouteScene {
  size: Size;
  line: Coordinate[];
  pins: ReturnType<typeof createPins<Waypoint>>;
  fittedCamera: Camera;
}

/** A map for a snapshot is laid out this much larger and scaled down, to be sharp in print. */
const SNAPSHOT_OVERSAMPLING = 1.3;

/**
 * Derives what a map draws. `scene` is null until `onLayout` reports a size. Its identity changes
 * only with the size or the route's values, so a parent's render never undoes the user's pan.
 */
export function useRouteScene({ points, polyline, isInteractive, ref }: RouteMapProps) {
  // The handle's only method is takeSnapshot.
  const isForSnapshot = !isInteractive && Boolean(ref);
  const scale = isForSnapshot ? SNAPSHOT_OVERSAMPLING : 1;
  const [size, setSize] = useState<Size | null>(null);
  const pointsJson = JSON.stringify(points.map(({ kind, lat, lon }) => ({ kind, lat, lon })));
  const line = useMemo(() => decodeRoute(polyline), [polyline]);

  const scene = useMemo((): RouteScene | null => {
    const pins = createPins<Waypoint>(JSON.parse(pointsJson));
    return size && { size, line, pins, fittedCamera: fitCamera([...pins, ...line], size) };
  }, [size, line, pointsJson]);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const width = nativeEvent.layout.width * scale;
    const height = nativeEvent.layout.height * scale;
    // A screen hidden behind another one may report an empty layout.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  /** For the view that holds the map, inside the one that has `onLayout`. */
  const contentStyle: ViewStyle = {
    position: 'absolute',
    top: 0,
    left: 0,
    ...size,
    transform: [{ scale: 1 / scale }],
    transformOrigin: 'top left',
  };

  return { scene, onLayout, contentStyle, isForSnapshot };
}
