import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { LocalTile, UrlTile } from 'react-native-maps';
import type { MapColorScheme } from '../map/mapStyle';
import { getTileTemplates, MAX_TILE_ZOOM, TILE_DIRECTORY, TILE_PIXEL_SIZE } from '../map/tileSet';

/**
 * Android reads assets only through LocalTile, which cannot zoom past the last level, so the map
 * caps the zoom there. iOS has no hard zoom cap, so it needs UrlTile, which enlarges that level.
 */
export function MapTileLayers({ colorScheme }: { colorScheme: MapColorScheme }) {
  const templates = getTileTemplates(colorScheme);
  return templates.map((template, index) =>
    Platform.OS === 'android' ? (
      <LocalTile
        key={template}
        useAssets
        pathTemplate={`${TILE_DIRECTORY}/${template}`}
        tileSize={TILE_PIXEL_SIZE}
        zIndex={index - templates.length}
      />
    ) : (
      <UrlTile
        key={template}
        urlTemplate={`${encodeURI(`file://${MainBundlePath}`)}/${TILE_DIRECTORY}/${template}`}
        tileSize={TILE_PIXEL_SIZE}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent={index === 0}
      />
    ),
  );
}
