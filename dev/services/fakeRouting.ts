import polyline from '@mapbox/polyline';
import {
  MAX_SUGGESTION_COUNT,
  MIN_QUERY_LENGTH,
  type Place,
  type RouteResponse,
  type Waypoint,
} from '../../src/domain/routingApi';
import { normalizeSearchText } from '../../src/domain/searchText';
import { REQUEST_TIMEOUT_MS } from '../../src/services/httpRouting';
import type { RoutingResult, RoutingService } from '../../src/services/types';
import { FAKE_PLACES } from './fakePlaces';

export type FakeRoutingMode = 'normal' | 'delay' | 'timeout' | 'fail' | 'empty';

export const FAKE_DELAY_MS = 3_000;

const EARTH_RADIUS_KM = 6371;
const TRUCK_SPEED_KMH = 65;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Each word of `query` must be a prefix of a word of the label. */
function findPlaces(query: string): Place[] {
  const queryWords = splitWords(query);
  if (queryWords.join(' ').length < MIN_QUERY_LENGTH) {
    return [];
  }
  return FAKE_PLACES.filter(place => {
    const labelWords = splitWords(place.label);
    return queryWords.every(queryWord => labelWords.some(word => word.startsWith(queryWord)));
  }).slice(0, MAX_SUGGESTION_COUNT);
}

function calculateHaversineKm(start: Waypoint, end: Waypoint): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function createStraightRoute(points: Waypoint[]): RouteResponse {
  const distanceKm = points.reduce(
    (totalKm, point, index) => totalKm + calculateHaversineKm(points[index - 1] ?? point, point),
    0,
  );
  return {
    distanceKm: Math.round(distanceKm * 10) / 10,
    durationMin: Math.round((distanceKm / TRUCK_SPEED_KMH) * 60),
    polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
    accessDistanceKm: 0,
  };
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitFor(durationMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * Wraps `service` to simulate a slow or failing backend; `getMode` is read once per request.
 * `delay` responds after `FAKE_DELAY_MS`, `timeout` fails after `REQUEST_TIMEOUT_MS`, `fail` is a
 * server error, and `empty` finds no suggestion and no route.
 */
export function withRoutingMode(
  service: RoutingService,
  getMode: () => FakeRoutingMode,
): RoutingService {
  async function applyMode<Value>(
    sendRequest: () => Promise<RoutingResult<Value>>,
    emptyResult: RoutingResult<Value>,
    signal: AbortSignal | undefined,
  ): Promise<RoutingResult<Value>> {
    switch (getMode()) {
      case 'normal':
        return sendRequest();
      case 'delay':
        await waitFor(FAKE_DELAY_MS, signal);
        return sendRequest();
      case 'timeout':
        await waitFor(REQUEST_TIMEOUT_MS, signal);
        return { status: 'failed', failure: 'timeout' };
      case 'fail':
        return { status: 'failed', failure: 'server' };
      case 'empty':
        return emptyResult;
    }
  }

  return {
    searchPlaces: (query, signal) =>
      applyMode(() => service.searchPlaces(query, signal), { status: 'ok', value: [] }, signal),
    calculateRoute: (points, signal) =>
      applyMode(
        () => service.calculateRoute(points, signal),
        { status: 'failed', failure: 'noRoute' },
        signal,
      ),
  };
}

/** Suggests from a fixed list and routes in straight lines, with no toll data. */
export function createFakeRoutingService(getMode: () => FakeRoutingMode): RoutingService {
  return withRoutingMode(
    {
      searchPlaces: async query => ({ status: 'ok', value: findPlaces(query) }),
      calculateRoute: async points => ({ status: 'ok', value: createStraightRoute(points) }),
    },
    getMode,
  );
}
