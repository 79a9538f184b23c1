import CheapRuler from 'cheap-ruler';
import type { IndexedPlace } from '../geocoding/placeIndex';
import { visitSegments, type Point } from '../routing/routeLine';
import type { StateCode } from '../states';
import { createPointIndex } from './pointIndex';

const SAMPLE_INTERVAL_KM = 10;

/** About 30 km. */
const VOTE_RADIUS_DEGREES = 0.27;

/** Sample spacing needs no precision, so one ruler at Brazil's middle latitude serves. */
const ruler = new CheapRuler(-15, 'kilometers');

export type StateLocator = ReturnType<typeof createStateLocator>;

/** Takes the state of a position from the nearest of `places`; there are no border polygons. */
export function createStateLocator(places: IndexedPlace[]) {
  const states = places.map(place => place.state);
  const index = places.length > 0 ? createPointIndex(places) : undefined;

  function findState({ x, y }: Point): StateCode | undefined {
    const nearestIndex = index?.neighbors(x, y, 1)[0];
    return nearestIndex === undefined ? undefined : states[nearestIndex];
  }

  /** Like `findState`, but the next two places outvote a nearest one that is across a border. */
  function findStateByVote(point: Point): StateCode | undefined {
    const voterIndexes = index?.neighbors(point.x, point.y, 3, VOTE_RADIUS_DEGREES) ?? [];
    const [, second, third] = voterIndexes.map(voterIndex => states[voterIndex]);
    return third !== undefined && second === third ? third : findState(point);
  }

  function findCrossedStates(line: Point[]): Set<StateCode | undefined> {
    const samples = line.slice(-1);
    let nextSampleKm = 0;
    visitSegments(line, (start, end) => {
      const lengthKm = ruler.distance([start.x, start.y], [end.x, end.y]);
      for (; nextSampleKm < lengthKm; nextSampleKm += SAMPLE_INTERVAL_KM) {
        const fraction = nextSampleKm / lengthKm;
        samples.push({
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        });
      }
      nextSampleKm -= lengthKm;
    });
    return new Set(samples.map(findState));
  }

  return { findStateByVote, findCrossedStates };
}
