import { skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { RecordIdentity } from '../../domain/record';
import type { Route, RoutePoint } from '../../domain/route';
import { type DraftPoint, resolvePoints } from '../../domain/routePoints';
import { type DistanceError, findDistanceError } from '../../domain/routeRules';
import { useServices } from '../../hooks/appContext';
import type { RoutingFailure, Services } from '../../services/types';

export type RouteFailure = RoutingFailure | DistanceError;

/** A calculated route before it has a name and an id. */
export type PlannedRoute = Omit<Route, keyof RecordIdentity | 'name'>;

type RouteOutcome = { route: PlannedRoute; failure: null } | { route: null; failure: RouteFailure };

const NO_OUTCOME = { route: null, failure: null };

async function fetchRoute(
  { routing, clock }: Services,
  points: RoutePoint[],
  signal: AbortSignal,
): Promise<RouteOutcome> {
  const result = await routing.calculateRoute(points, signal);
  if (result.status === 'failed') {
    return { route: null, failure: result.failure };
  }
  const failure = findDistanceError(result.value.distanceKm);
  const computedAt = clock.getNow().toISOString();
  return failure
    ? { route: null, failure }
    : { route: { ...result.value, points, computedAt }, failure: null };
}

/**
 * Requests a route when `calculateRoute` is called. The outcome is keyed by `points`, so a change
 * to them discards it and aborts a pending request.
 */
export function useRouteQuery(points: DraftPoint[]) {
  const routePoints = resolvePoints(points);
  const services = useServices();
  const plannerId = useId();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['route', plannerId, routePoints],
    queryFn: routePoints ? ({ signal }) => fetchRoute(services, routePoints, signal) : skipToken,
    enabled: false,
    gcTime: 0,
  });

  return {
    ...(data && !isFetching ? data : NO_OUTCOME),
    isCalculating: isFetching,
    /** A call during a request joins that request. */
    calculateRoute: () => refetch({ cancelRefetch: false }),
  };
}
