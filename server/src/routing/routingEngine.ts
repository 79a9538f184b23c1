import { Actor } from '@valhallajs/valhallajs';
import type { Waypoint } from '../../../src/domain/routingApi';
import { createValhallaConfig } from './valhallaConfig';

const TRUCK_TOP_SPEED_KMH = 90;

/** Valhalla's error codes for "unconnected regions", "no road nearby" and "no path". */
const NO_ROUTE_ERROR_CODES: unknown[] = [170, 171, 442];

/**
 * Snaps past a disconnected fragment, such as the streets of a gated yard, to a connected road
 * close enough to be the same place.
 */
const CONNECTED_ROAD_SNAPPING = { minimum_reachability: 50, search_cutoff: 500 };

/** The fields read from Valhalla's response in OSRM format. */
interface OsrmResponse {
  routes: [{ distance: number; duration: number; geometry: string }];
  waypoints: { distance: number; location: [lon: number, lat: number] }[];
}

export interface SnappedWaypoint {
  waypoint: Waypoint;
  roadPosition: { lat: number; lon: number };
  gapMeters: number;
}

/** A route on the road network, without the gaps between the waypoints and the roads. */
interface RoadRoute {
  distanceMeters: number;
  durationSeconds: number;
  /** Unsimplified, precision 5. */
  polyline: string;
  snappedWaypoints: SnappedWaypoint[];
}

export class RouteQueueFullError extends Error {
  constructor(queueLimit: number) {
    super(`The routing queue is full (${queueLimit} requests); retry later`);
  }
}

export function createValhallaRequest(waypoints: Waypoint[], snapping: object = {}) {
  return {
    locations: waypoints.map(({ kind, lat, lon }) => ({
      lat,
      lon,
      // Unlike "through", "via" allows the U-turn that a detour down a side road needs.
      type: kind === 'detour' ? 'via' : 'break',
      search_filter: { exclude_ferry: true },
      ...snapping,
    })),
    costing: 'truck',
    costing_options: { truck: { top_speed: TRUCK_TOP_SPEED_KMH } },
    format: 'osrm',
    shape_format: 'polyline5',
    directions_type: 'none',
  };
}

export function isNoRouteError(error: unknown): boolean {
  return NO_ROUTE_ERROR_CODES.includes((error as { code?: unknown }).code);
}

function toRoadRoute(response: OsrmResponse, waypoints: Waypoint[]): RoadRoute {
  const [{ distance, duration, geometry }] = response.routes;
  const snappedWaypoints = waypoints.map((waypoint, index) => {
    const snap = response.waypoints[index];
    if (!snap) {
      throw new Error(`Valhalla returned no waypoint at index ${index}`);
    }
    const [lon, lat] = snap.location;
    return { waypoint, roadPosition: { lat, lon }, gapMeters: snap.distance };
  });
  return {
    distanceMeters: distance,
    durationSeconds: duration,
    polyline: geometry,
    snappedWaypoints,
  };
}

export type RoutingEngine = ReturnType<typeof createRoutingEngine>;

/** Valhalla calls run on libuv's thread pool and cannot be cancelled, hence `queueLimit`. */
export function createRoutingEngine(tileDirectory: string, queueLimit: number) {
  const actor = new Actor(createValhallaConfig(tileDirectory));
  let pendingCount = 0;

  async function requestRoute(waypoints: Waypoint[], snapping?: object) {
    try {
      const response = await actor.route(createValhallaRequest(waypoints, snapping));
      return toRoadRoute(response as OsrmResponse, waypoints);
    } catch (error) {
      if (isNoRouteError(error)) {
        return null;
      }
      throw error;
    }
  }

  /** Resolves to null when a waypoint is too far from any road or no path exists. */
  async function findRoadRoute(waypoints: Waypoint[]): Promise<RoadRoute | null> {
    if (pendingCount >= queueLimit) {
      throw new RouteQueueFullError(queueLimit);
    }
    pendingCount += 1;
    try {
      return (
        (await requestRoute(waypoints)) ?? (await requestRoute(waypoints, CONNECTED_ROAD_SNAPPING))
      );
    } finally {
      pendingCount -= 1;
    }
  }

  return { findRoadRoute };
}
