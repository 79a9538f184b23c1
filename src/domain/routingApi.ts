/** The HTTP contract of the routing backend. The app and the server both import it. */
import { z } from 'zod';

export const MAX_STOP_COUNT = 8;
export const MAX_DETOUR_COUNT = 5;
export const MAX_SUGGESTION_COUNT = 5;
export const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 200;

const coordinateFields = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

export const placeSchema = z.object({ label: z.string().min(1), ...coordinateFields });

export const geocodeRequestSchema = z.object({ q: z.string().max(MAX_QUERY_LENGTH) });
export const geocodeResponseSchema = z.array(placeSchema).max(MAX_SUGGESTION_COUNT);

export const waypointSchema = z.object({
  kind: z.enum(['origin', 'stop', 'detour', 'destination']),
  ...coordinateFields,
});

export type Place = z.infer<typeof placeSchema>;
export type Waypoint = z.infer<typeof waypointSchema>;
export type WaypointKind = Waypoint['kind'];

export function countWaypoints(points: readonly { kind: WaypointKind }[], kind: WaypointKind) {
  return points.filter(point => point.kind === kind).length;
}

export const routeRequestSchema = z.object({
  points: z
    .array(waypointSchema)
    .refine(
      points => points[0]?.kind === 'origin' && countWaypoints(points, 'origin') === 1,
      'must have exactly one origin, as the first point',
    )
    .refine(
      points =>
        points[points.length - 1]?.kind === 'destination' &&
        countWaypoints(points, 'destination') === 1,
      'must have exactly one destination, as the last point',
    )
    .refine(
      points => countWaypoints(points, 'stop') <= MAX_STOP_COUNT,
      `must have at most ${MAX_STOP_COUNT} stops`,
    )
    .refine(
      points => countWaypoints(points, 'detour') <= MAX_DETOUR_COUNT,
      `must have at most ${MAX_DETOUR_COUNT} detours`,
    ),
});

const tollPlazaSchema = z.object({
  name: z.string(),
  road: z.string().nullable(),
  /** In R$; null when the source has no price for the plaza. */
  pricePerAxle: z.number().nonnegative().nullable(),
  tariffDate: z.iso.date().nullable(),
});

const stateCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const routeTollsSchema = z.object({
  /** In travel order, once per pass. */
  plazas: z.array(tollPlazaSchema),
  /** Every state in which the toll data has no plaza. */
  statesWithoutData: z.array(stateCodeSchema),
  /** The subset of `statesWithoutData` that this route crosses. */
  crossedStatesWithoutData: z.array(stateCodeSchema),
});

/** An encoded polyline: a non-empty run of the characters `?` to `~`. */
export const polylineSchema = z.string().regex(/^[?-~]+$/);

export const routeResponseSchema = z.object({
  /** One decimal place; includes `accessDistanceKm`. */
  distanceKm: z.number().nonnegative(),
  durationMin: z.number().int().nonnegative(),
  /** Precision 5. */
  polyline: polylineSchema,
  /** The estimated distance between the points and the road network. */
  accessDistanceKm: z.number().nonnegative(),
  /** Absent when the backend has no toll data. */
  tolls: routeTollsSchema.optional(),
});

export type TollPlaza = z.infer<typeof tollPlazaSchema>;
export type RouteTolls = z.infer<typeof routeTollsSchema>;
export type RouteResponse = z.infer<typeof routeResponseSchema>;
