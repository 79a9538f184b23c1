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

/** Reduces "street, neighbourhood, town, state" to "town, state", and keeps shorter labels. */
function shortenLabel(label: string): string {
  const parts = label.split(', ');
  return parts.length > 3 ? parts.slice(-2).join(', ') : label;
}

export function listEndLabels(points: readonly RoutePoint[]): string[] {
  return [...points.slice(0, 1), ...points.slice(-1)].map(point => shortenLabel(point.label));
}

/** Returns a name such as "Sorriso → Miritituba". */
export function suggestRouteName(points: readonly RoutePoint[]): string {
  const placeNames = listEndLabels(points).map(label => label.split(', ')[0]);
  return placeNames.join(' → ').slice(0, MAX_ROUTE_NAME_LENGTH);
}

export function addRecentPlace(recentPlaces: readonly Place[], place: Place): Place[] {
  const otherPlaces = recentPlaces.filter(({ label }) => label !== place.label);
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
