import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getViewPoint, type Camera } from '../../src/services/map/camera';
import { MapCredit } from '../../src/services/map/MapCredit';
import { MAP_PIN_SIZE, MapPin } from '../../src/services/map/MapPin';
import { MAP_COLORS } from '../../src/services/map/mapStyle';
import { useRouteScene, type RouteScene } from '../../src/services/map/useRouteScene';
import { useWaitForValue } from '../../src/services/map/useWaitForValue';
import type { RouteMapProps } from '../../src/services/types';
import { applyGesture } from './applyGesture';
import { attachGestures } from './attachGestures';
import { createSnapshot } from './createSnapshot';
import { drawMap, loadVisibleTiles, type MapFrame } from './drawMap';

const STATIC_CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
const INTERACTIVE_CANVAS_STYLE = { ...STATIC_CANVAS_STYLE, cursor: 'grab', touchAction: 'none' };

/** The camera after the user's gestures. It applies only to the scene that they were made on. */
type MovedCamera = { scene: RouteScene; camera: Camera } | null;

function getCamera(scene: RouteScene, moved: MovedCamera): Camera {
  return moved?.scene === scene ? moved.camera : scene.fittedCamera;
}

/** The browser's stand-in for the phone's map: the same tiles, route, pins and camera limits. */
export function PreviewRouteMap(props: RouteMapProps) {
  const { colorScheme, isInteractive, accessibilityLabel, style, ref } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { scene, onLayout, contentStyle } = useRouteScene(props);
  const [moved, setMoved] = useState<MovedCamera>(null);
  const [drawnFrame, setDrawnFrame] = useState<MapFrame | null>(null);
  const frame = useMemo(
    () => scene && { scene, camera: getCamera(scene, moved), colorScheme },
    [scene, moved, colorScheme],
  );

  const waitForFrame = useWaitForValue(frame);
  useImperativeHandle(ref, () => ({ takeSnapshot: () => waitForFrame().then(createSnapshot) }), [
    waitForFrame,
  ]);

  // The previous frame stays on screen until the next one has all its tiles.
  useEffect(() => {
    let isCurrent = true;
    if (frame) {
      loadVisibleTiles(frame).then(() => {
        if (isCurrent && canvasRef.current) {
          drawMap(canvasRef.current, frame, window.devicePixelRatio);
          setDrawnFrame(frame);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [frame]);

  useEffect(() => {
    if (!isInteractive || !scene || !canvasRef.current) {
      return;
    }
    return attachGestures(canvasRef.current, gesture =>
      setMoved(previous => ({
        scene,
        camera: applyGesture(getCamera(scene, previous), gesture, scene.size),
      })),
    );
  }, [isInteractive, scene]);

  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={[styles.map, { backgroundColor: MAP_COLORS[colorScheme].land }, style]}
    >
      <View style={contentStyle}>
        <canvas
          ref={canvasRef}
          data-testid="route-map"
          data-is-drawn={frame !== null && drawnFrame === frame}
          data-has-route={Boolean(drawnFrame?.scene.line.length)}
          style={isInteractive ? INTERACTIVE_CANVAS_STYLE : STATIC_CANVAS_STYLE}
        />
        {drawnFrame?.scene.pins.map(pin => {
          const { x, y } = getViewPoint(pin, drawnFrame.camera, drawnFrame.scene.size);
          return (
            <View key={pin.label} testID="map-pin" style={[styles.pin, { left: x, top: y }]}>
              <MapPin kind={pin.kind} label={pin.label} />
            </View>
          );
        })}
        <MapCredit colorScheme={colorScheme} style={styles.credit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  pin: {
    position: 'absolute',
    marginLeft: -MAP_PIN_SIZE.width / 2,
    marginTop: -MAP_PIN_SIZE.height / 2,
    pointerEvents: 'none',
  },
  credit: { position: 'absolute', top: 0, right: 0 },
});
