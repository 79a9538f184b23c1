import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Waypoint } from '../../domain/routingApi';
import { fitCamera, type Camera, type Size } from './camera';
import { decodeRoute } from './decodeRoute';
import { createPins } from './pins';
import type { Coordinate } from './projection';

export interface RouteScene {
  size: Size;
  line: Coordinate[];
  pins: ReturnType<typeof createPins<Waypoint>>;
  fittedCamera: Camera;
}

/**
 * Derives what a map draws. `scene` is null until `onLayout` reports a size. Its identity changes
 * only with the size or the route's values, so a parent's render never undoes the user's pan.
 */
export function useRouteScene(points: readonly Waypoint[], polyline: string | null) {
  const [size, setSize] = useState<Size | null>(null);
  const pointsJson = JSON.stringify(points.map(({ kind, lat, lon }) => ({ kind, lat, lon })));
  const line = useMemo(() => decodeRoute(polyline), [polyline]);

  const scene = useMemo((): RouteScene | null => {
    const pins = createPins<Waypoint>(JSON.parse(pointsJson));
    return size && { size, line, pins, fittedCamera: fitCamera([...pins, ...line], size) };
  }, [size, line, pointsJson]);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen hidden behind another one may report an empty layout.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return { scene, onLayout };
}
