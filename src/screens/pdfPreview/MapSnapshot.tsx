import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../domain/routingApi';
import { useServices } from '../../hooks/appContext';
import type { RouteMapHandle } from '../../services/types';
import { PAGE_PADDING } from '../../theme/theme';
import { ProgressLabel } from './ProgressLabel';

export const SNAPSHOT_TIMEOUT_MS = 8000;

const MAP_SIZE = { width: 340, height: 190 };

interface MapSnapshotProps {
  points: Waypoint[];
  polyline: string | null;
  /** Receives a data URI, or null after a failure or a timeout. It must be memoized. */
  onFinish(image: string | null): void;
}

/** Shows the map while it is captured: a phone may not draw a map view that is off screen. */
export function MapSnapshot({ points, polyline, onFinish }: MapSnapshotProps) {
  const { t } = useTranslation();
  const { RouteMap } = useServices();
  const mapRef = useRef<RouteMapHandle>(null);

  useEffect(() => {
    let isCurrent = true;
    const finishCapture = (image: string | null) => isCurrent && onFinish(image);
    const timeoutId = setTimeout(() => finishCapture(null), SNAPSHOT_TIMEOUT_MS);
    mapRef.current?.takeSnapshot().then(finishCapture, () => finishCapture(null));
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [onFinish]);

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <RouteMap
          ref={mapRef}
          points={points}
          polyline={polyline}
          colorScheme="light"
          isInteractive={false}
          accessibilityLabel={t('documents.map')}
          style={styles.map}
        />
      </View>
      <ProgressLabel label={t('pdfPreview.preparingMap')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PAGE_PADDING,
    gap: 16,
  },
  frame: { width: '100%', maxWidth: MAP_SIZE.width },
  map: { aspectRatio: MAP_SIZE.width / MAP_SIZE.height },
});
