import { useState } from 'react';
import type { Route } from '../../domain/route';
import { arePointsEqual, createDraftPoints, listPickedPoints } from '../../domain/routePoints';
import { suggestRouteName } from '../../domain/routeRules';
import { useRouteQuery } from './useRouteQuery';

/** The points being edited, and the route that belongs to exactly those points, if any. */
export function useRoutePlan(baseRoute: Route | null) {
  const basePoints = createDraftPoints(baseRoute?.points);
  const [points, setPoints] = useState(basePoints);
  const query = useRouteQuery(points);

  const hasEditedPoints = !arePointsEqual(points, basePoints);
  const route = query.route ?? (hasEditedPoints ? null : baseRoute);
  const hasCustomName = baseRoute && baseRoute.name !== suggestRouteName(baseRoute.points);

  return {
    ...query,
    points,
    setPoints,
    route,
    /** A name that the user typed outlives a change of the points; a suggested one follows it. */
    name: hasCustomName ? baseRoute.name : suggestRouteName(listPickedPoints(points)),
    hasUnsavedChanges: hasEditedPoints || route?.computedAt !== baseRoute?.computedAt,
  };
}

export type RoutePlan = ReturnType<typeof useRoutePlan>;
