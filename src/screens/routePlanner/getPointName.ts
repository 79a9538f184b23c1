import type { TFunction } from 'i18next';
import type { DraftPoint } from '../../domain/routePoints';
import { countWaypoints } from '../../domain/routingApi';

/** Returns a name such as "Origin" or "Stop 2". A point not in `points` is numbered last. */
export function getPointName(points: DraftPoint[], point: DraftPoint, t: TFunction): string {
  const index = points.findIndex(({ id }) => id === point.id);
  const earlierPoints = index === -1 ? points : points.slice(0, index);
  const number = countWaypoints(earlierPoints, point.kind) + 1;
  return t(`planner.pointNames.${point.kind}`, { number });
}
