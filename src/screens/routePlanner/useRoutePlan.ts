import { useState } from 'react';
import type { Route } from '../../domain/route';
import { arePointsEqual, createDraftPoints, listPickedPoints } from '../../domain/routePoints';
import { suggestRouteName } from '../../domain/routeRules';
import { useRouteQuery } from './useRouteQuery';

/** The points being edited, and the route that belongs to exactly those points, if any. */
export function useRoutePlan(savedRoute: Route | null) {
  const savedPoints = createDraftPoints(savedRoute?.points);
  const [points, setPoints] = useState(savedPoints);
  const query = useRouteQuery(points);

  const hasEditedPoints = !arePointsEqual(points, savedPoints);
  const route = query.route ?? (hasEditedPoints ? null : savedRoute);
  const hasCustomName = savedRoute && savedRoute.name !== suggestRouteName(savedRoute.points);

  return {
    ...query,
    points,
    setPoints,
    route,
    /** A name that the user typed outlives a change of the points; a suggested one follows it. */
    name: hasCustomName ? savedRoute.name : suggestRouteName(listPickedPoints(points)),
    hasUnsavedChanges: hasEditedPoints || route?.computedAt !== savedRoute?.computedAt,
  };
}

export type RoutePlan = ReturnType<typeof useRoutePlan>;
