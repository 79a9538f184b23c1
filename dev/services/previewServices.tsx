import { useImperativeHandle, useRef } from 'react';
import { createHttpRoutingService } from '../../src/services/httpRouting';
import type { RouteMapHandle, RouteMapProps, Services } from '../../src/services/types';
import { PreviewRouteMap } from '../map/PreviewRouteMap';
import { PreviewDocument } from '../pdf/PreviewDocument';
import { previewPdfService } from '../pdf/previewPdf';
import { controlsStore, HAS_BACKEND, sharedStore, withFault } from '../preview/controls';
import { browserFiles, downloadFile } from './browserFiles';
import { browserStorage } from './browserStorage';
import { createFakeRoutingService, withRoutingMode } from './fakeRouting';
import { PreviewDatePicker } from './PreviewDatePicker';

const getRoutingMode = () => controlsStore.getState().routingMode;
const fakeRouting = createFakeRoutingService(getRoutingMode);
const backendRouting = withRoutingMode(createHttpRoutingService('/api'), getRoutingMode);

function getRouting() {
  return HAS_BACKEND && controlsStore.getState().usesBackend ? backendRouting : fakeRouting;
}

function getNow(): Date {
  const { startTime } = controlsStore.getState();
  return startTime ? new Date(Date.parse(startTime) + performance.now()) : new Date();
}

function RouteMap({ ref, ...props }: RouteMapProps) {
  const mapRef = useRef<RouteMapHandle>(null);
  useImperativeHandle(
    ref,
    () => ({ takeSnapshot: withFault('snapshot', () => mapRef.current!.takeSnapshot()) }),
    [],
  );
  return <PreviewRouteMap {...props} ref={mapRef} />;
}

export const previewServices: Services = {
  storage: browserStorage,
  routing: {
    searchPlaces: (query, signal) => getRouting().searchPlaces(query, signal),
    calculateRoute: (points, signal) => getRouting().calculateRoute(points, signal),
  },
  connectivity: {
    subscribe(listener) {
      listener(!controlsStore.getState().isOffline);
      return controlsStore.subscribe(({ isOffline }) => listener(!isOffline));
    },
  },
  pdf: { createPdf: withFault('pdf', previewPdfService.createPdf) },
  sharing: {
    shareFile: withFault('sharing', async file => {
      sharedStore.setState({ file, text: null });
      downloadFile(file);
    }),
    shareText: withFault('sharing', async text => sharedStore.setState({ file: null, text })),
  },
  files: browserFiles,
  // A desktop browser has neither haptics nor a splash screen.
  haptics: { play() {} },
  splash: { hide() {} },
  locale: { getLanguageTags: () => [...navigator.languages] },
  clock: { getNow },
  RouteMap,
  DocumentPreview: PreviewDocument,
  DatePicker: PreviewDatePicker,
};
