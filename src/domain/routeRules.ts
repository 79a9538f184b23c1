import { NUMBER_RULES } from './numberRules';
import { MAX_ROUTE_NAME_LENGTH, type RoutePoint } from './route';
import type { Place, RouteResponse } from './routingApi';

const MAX_UNREPORTED_ACCESS_SHARE = 0.05;
export const MAX_RECENT_PLACE_COUNT = 10;

export type DistanceError = 'tooShort' | 'tooLong';

/** A route must fit the calculators' distance field. */
export function findDistanceError(distanceKm: number): DistanceError | null {
  if (distanceKm < NUMBER_RULES.distanceKm.min) {
    return 'tooShort';
  }
  return distanceKm > NUMBER_RULES.distanceKm.max ? 'tooLong' : null;
}

/** Whether enough of the distance lies off the road network for the user to be told. */
export function hasLargeAccessShare(route: Pick<RouteResponse, 'distanceKm' | 'accessDistanceKm'>) {
  return route.accessDistanceKm / route.distanceKm > MAX_UNREPORTED_ACCESS_SHARE;
}

/** Returns the town and state of each end: "Santos, SP" for "Porto de Santos, Santos, SP". */
export function listEndTowns(points: readonly RoutePoint[]): string[] {
  const ends = [...points.slice(0, 1), ...points.slice(-1)];
  return ends.map(({ label }) => label.split(', ').slice(-2).join(', '));
}

/** Returns a name such as "São Paulo → Rio de Janeiro". */
export function suggestRouteName(points: readonly RoutePoint[]): string {
  const townNames = listEndTowns(points).map(town => town.replace(/, [A-Z]{2}$/, ''));
  return townNames.join(' → ').slice(0, MAX_ROUTE_NAME_LENGTH);
}

export function addRecentPlace(recentPlaces: readonly Place[], place: Place): Place[] {
  const otherPlaces = recentPlaces.filter(({ label }) => label !== place.label);
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
