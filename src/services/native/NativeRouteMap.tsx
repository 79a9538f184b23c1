import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { getMinZoom, getVisibleArea, MAX_ZOOM } from '../map/camera';
import { MapCredit } from '../map/MapCredit';
import { MAP_COLORS, type MapColorScheme } from '../map/mapStyle';
import { unprojectPoint } from '../map/projection';
import { useRouteScene, type RouteScene } from '../map/useRouteScene';
import { useWaitForValue } from '../map/useWaitForValue';
import type { RouteMapProps } from '../types';
import { captureMap } from './captureMap';
import { convertToLatLng, convertToRegion, getCorrectedRegion } from './mapRegion';
import { MapRouteLayers } from './MapRouteLayers';
import { MapTileLayers } from './MapTileLayers';

const CAMERA_ANIMATION_MS = 300;
const TOP_RIGHT_ANCHOR = { x: 1, y: 0 };

/** iOS has no `none` type (a tile layer replaces its map) and only approximate zoom limits. */
function getPlatformProps(scene: RouteScene) {
  return Platform.OS === 'android'
    ? ({ mapType: 'none', minZoomLevel: getMinZoom(scene.size), maxZoomLevel: MAX_ZOOM } as const)
    : {};
}

/** Android's snapshot holds only the map's own content, so there the credit must be a marker. */
function CreditMarker({ scene, colorScheme }: { scene: RouteScene; colorScheme: MapColorScheme }) {
  const { right, top } = getVisibleArea(scene.fittedCamera, scene.size);
  return (
    <Marker
      coordinate={convertToLatLng(unprojectPoint({ x: right, y: top }))}
      anchor={TOP_RIGHT_ANCHOR}
    >
      <MapCredit colorScheme={colorScheme} />
    </Marker>
  );
}

function RouteMap(props: RouteMapProps) {
  const { colorScheme, isInteractive, accessibilityLabel, style, ref } = props;
  const contentRef = useRef<View>(null);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { scene, onLayout, contentStyle, isForSnapshot } = useRouteScene(props);
  const readyScene = isReady ? scene : null;
  const waitUntilReady = useWaitForValue(readyScene);
  const hasCreditMarker = Platform.OS === 'android' && isForSnapshot;

  useEffect(() => {
    if (readyScene) {
      const region = convertToRegion(readyScene.fittedCamera, readyScene.size);
      mapRef.current?.animateToRegion(region, isForSnapshot ? 0 : CAMERA_ANIMATION_MS);
    }
  }, [readyScene, isForSnapshot]);

  useImperativeHandle(ref, () => {
    function getViews() {
      if (!mapRef.current || !contentRef.current) {
        throw new Error('The map was unmounted before takeSnapshot finished.');
      }
      return { map: mapRef.current, content: contentRef.current };
    }
    return { takeSnapshot: () => waitUntilReady().then(() => captureMap(getViews)) };
  }, [waitUntilReady]);

  // setMapBoundaries does nothing on the New Architecture, so the camera is moved back instead.
  async function correctCamera({ longitudeDelta }: Region) {
    // getCamera rejects when the native view is gone, and then there is nothing to correct.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    const region =
      camera && readyScene && getCorrectedRegion(camera.center, longitudeDelta, readyScene.size);
    if (region) {
      mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_MS);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={onLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.container, { backgroundColor: MAP_COLORS[colorScheme].land }, style]}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {scene && (
          <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            {...getPlatformProps(scene)}
            initialRegion={convertToRegion(scene.fittedCamera, scene.size)}
            userInterfaceStyle={colorScheme}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            zoomControlEnabled={false}
            moveOnMarkerPress={false}
            showsMyLocationButton={false}
            onMapReady={() => setIsReady(true)}
            onRegionChangeComplete={correctCamera}
          >
            <MapTileLayers colorScheme={colorScheme} />
            <MapRouteLayers scene={scene} colorScheme={colorScheme} />
            {hasCreditMarker && <CreditMarker scene={scene} colorScheme={colorScheme} />}
          </MapView>
        )}
        {!hasCreditMarker && <MapCredit colorScheme={colorScheme} style={styles.credit} />}
      </View>
    </View>
  );
}

/** Remounts with the scheme: iOS stacks overlays as they are added, so new tiles would hide the route. */
export function NativeRouteMap(props: RouteMapProps) {
  return <RouteMap key={props.colorScheme} {...props} />;
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  credit: { position: 'absolute', top: 0, right: 0 },
});
