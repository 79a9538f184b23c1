/** One small interface per device capability. An entry point passes the implementations in. */
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Place, RouteResponse, Waypoint } from '../domain/routingApi';

/** A string key-value store. Every method rejects on an I/O failure. */
export interface StorageService {
  getAllKeys(): Promise<string[]>;
  /** A key that is not stored maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type RoutingFailure = 'timeout' | 'network' | 'server' | 'invalidResponse' | 'noRoute';

export type RoutingResult<Value> =
  { status: 'ok'; value: Value } | { status: 'failed'; failure: RoutingFailure };

export interface RoutingService {
  searchPlaces(query: string, signal?: AbortSignal): Promise<RoutingResult<Place[]>>;
  calculateRoute(points: Waypoint[], signal?: AbortSignal): Promise<RoutingResult<RouteResponse>>;
}

export interface ConnectivityService {
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface RouteMapHandle {
  /** Waits until the route is drawn, then resolves with a data URI. The caller sets a timeout. */
  takeSnapshot(): Promise<string>;
}

export interface RouteMapProps {
  /** With no points the map shows all of Brazil. */
  points: readonly Waypoint[];
  polyline: string | null;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<RouteMapHandle>;
}

/** A file that the app generated in its cache. */
export interface GeneratedFile {
  uri: string;
  /** With its extension. */
  name: string;
  mimeType: string;
}

export interface PdfService {
  /** Renders `html` on A4 pages. `fileName` is a safe base name that ends in `.pdf`. */
  createPdf(html: string, fileName: string): Promise<GeneratedFile>;
}

export interface DocumentPreviewProps {
  html: string;
  accessibilityLabel: string;
}

/** Both methods resolve when the user cancels the share sheet. */
export interface SharingService {
  shareFile(file: GeneratedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type PickedTextFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  createTextFile(text: string, fileName: string, mimeType: string): Promise<GeneratedFile>;
  /** Asks the user for a destination and copies `file` there. */
  saveFile(file: GeneratedFile): Promise<'saved' | 'cancelled'>;
  /** Asks the user for a file and decodes it as UTF-8, unless it is over `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
}

/** The platform's date picker. It is open for as long as it is mounted. */
export interface DatePickerProps {
  /** YYYY-MM-DD. */
  date: string;
  /** BCP 47 tag of the app's language. */
  languageTag: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onDismiss(): void;
}

export type HapticIntent = 'selection' | 'success' | 'warning' | 'error';

export interface Services {
  storage: StorageService;
  routing: RoutingService;
  connectivity: ConnectivityService;
  pdf: PdfService;
  sharing: SharingService;
  files: FileService;
  haptics: { play(intent: HapticIntent): void };
  /** BCP 47 tags, most preferred first. */
  locale: { getLanguageTags(): string[] };
  clock: { getNow(): Date };
  splash: { hide(): void };
  RouteMap: ComponentType<RouteMapProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
