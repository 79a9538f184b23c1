import type { RouteResponse, Waypoint, WaypointKind } from '../../../src/domain/routingApi';
import type { TollEstimator } from '../tolls/tollEstimator';
import { createDisplayLine, decodeLine, encodeLine } from './routeLine';
import type { RoutingEngine } from './routingEngine';

/** Road distance per unit of straight distance, between a waypoint and the network. */
const ACCESS_CIRCUITY_FACTOR = 1.3;
const ACCESS_SPEED_KMH = 40;

/** How many times the truck drives the gap between a waypoint and the network. */
const ACCESS_TRIP_COUNTS: Record<WaypointKind, number> = {
  origin: 1,
  stop: 2,
  detour: 0,
  destination: 1,
};

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export type RoutePlanner = ReturnType<typeof createRoutePlanner>;

export function createRoutePlanner(engine: RoutingEngine, tollEstimator?: TollEstimator) {
  /** Resolves to null when there is no road route. */
  async function planRoute(waypoints: Waypoint[]): Promise<RouteResponse | null> {
    const route = await engine.findRoadRoute(waypoints);
    if (!route) {
      return null;
    }
    const totalGapMeters = route.snappedWaypoints.reduce(
      (sum, { waypoint, gapMeters }) => sum + gapMeters * ACCESS_TRIP_COUNTS[waypoint.kind],
      0,
    );
    const accessDistanceKm = (totalGapMeters * ACCESS_CIRCUITY_FACTOR) / 1000;
    const roadLine = decodeLine(route.polyline);

    return {
      distanceKm: roundToTenth(route.distanceMeters / 1000 + accessDistanceKm),
      durationMin: Math.round(
        route.durationSeconds / 60 + (accessDistanceKm / ACCESS_SPEED_KMH) * 60,
      ),
      polyline: encodeLine(createDisplayLine(roadLine, route.snappedWaypoints)),
      accessDistanceKm: roundToTenth(accessDistanceKm),
      tolls: tollEstimator?.estimateTolls(roadLine),
    };
  }

  return { planRoute };
}
