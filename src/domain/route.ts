import { z } from 'zod';
import { recordFields, timestampSchema, type WithPolyline } from './record';
import { placeSchema, routeResponseSchema, waypointSchema } from './routingApi';

export const MAX_ROUTE_NAME_LENGTH = 80;

const routePointSchema = waypointSchema.extend(placeSchema.shape);

export const routeSummarySchema = routeResponseSchema.omit({ polyline: true }).extend({
  ...recordFields,
  name: z.string().min(1).max(MAX_ROUTE_NAME_LENGTH),
  /** In travel order: the origin first and the destination last. */
  points: z.array(routePointSchema).min(2),
  computedAt: timestampSchema,
});

export type RoutePoint = z.infer<typeof routePointSchema>;
export type RouteSummary = z.infer<typeof routeSummarySchema>;
export type Route = WithPolyline<RouteSummary>;
