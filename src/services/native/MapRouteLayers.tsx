import { memo } from 'react';
import { Marker, Polyline } from 'react-native-maps';
import { MapPin } from '../map/MapPin';
import { MAP_COLORS, ROUTE_CASING_WIDTH, ROUTE_WIDTH, type MapColorScheme } from '../map/mapStyle';
import type { RouteScene } from '../map/useRouteScene';
import { convertToLatLng } from './mapRegion';

/** Android's anchor. iOS centres a custom marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapRouteLayersProps {
  scene: RouteScene;
  colorScheme: MapColorScheme;
}

/** Memoized, because each render would send the whole line to the native map again. */
export const MapRouteLayers = memo(function RouteLayers({
  scene,
  colorScheme,
}: MapRouteLayersProps) {
  const { route, routeCasing } = MAP_COLORS[colorScheme];
  const line = {
    coordinates: scene.line.map(convertToLatLng),
    lineCap: 'round',
    lineJoin: 'round',
  } as const;
  return (
    <>
      {scene.line.length > 0 && (
        <>
          <Polyline
            {...line}
            strokeColor={routeCasing}
            strokeWidth={ROUTE_CASING_WIDTH}
            zIndex={1}
          />
          <Polyline {...line} strokeColor={route} strokeWidth={ROUTE_WIDTH} zIndex={2} />
        </>
      )}
      {scene.pins.map(pin => (
        <Marker
          key={pin.label}
          coordinate={convertToLatLng(pin)}
          anchor={CENTER_ANCHOR}
          zIndex={pin.zIndex}
        >
          <MapPin kind={pin.kind} label={pin.label} />
        </Marker>
      ))}
    </>
  );
});
