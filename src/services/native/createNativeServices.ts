import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { getBackendUrl } from '../../config/backendUrl';
import { createHttpRoutingService } from '../httpRouting';
import type { Services } from '../types';
import { AndroidDateDialog } from './AndroidDateDialog';
import { IosDateSheet } from './IosDateSheet';
import { createNativeConnectivityService } from './nativeConnectivity';
import { NativeDocumentPreview } from './NativeDocumentPreview';
import { nativeFileService } from './nativeFiles';
import { nativeHapticsService } from './nativeHaptics';
import { createNativePdfService } from './nativePdf';
import { NativeRouteMap } from './NativeRouteMap';
import { nativeSharingService } from './nativeSharing';
import { createNativeStorageService } from './nativeStorage';

export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    storage: createNativeStorageService(),
    routing: createHttpRoutingService(getBackendUrl({ platform, isDebugBuild: __DEV__ })),
    connectivity: createNativeConnectivityService(),
    pdf: createNativePdfService(),
    sharing: nativeSharingService,
    files: nativeFileService,
    haptics: nativeHapticsService,
    locale: { getLanguageTags: () => getLocales().map(locale => locale.languageTag) },
    clock: { getNow: () => new Date() },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    RouteMap: NativeRouteMap,
    DocumentPreview: NativeDocumentPreview,
    DatePicker: platform === 'ios' ? IosDateSheet : AndroidDateDialog,
  };
}
