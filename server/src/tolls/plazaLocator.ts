import CheapRuler from 'cheap-ruler';
import type { TollRow } from '../geodata/sourceSchemas';
import { visitSegments, type Point } from '../routing/routeLine';
import { createPointIndex } from './pointIndex';

const MAX_PLAZA_DISTANCE_METERS = 200;
const MAX_HEADING_DIFFERENCE_DEGREES = 60;

/** Exceeds `MAX_PLAZA_DISTANCE_METERS` at every latitude of Brazil. */
const SEARCH_MARGIN_DEGREES = 0.0025;

type Position = [lon: number, lat: number];

interface PlazaContact {
  plaza: TollRow;
  /** From the start of the segment to the plaza. */
  offsetMeters: number;
  isChargedDirection: boolean;
  endsWithinRange: boolean;
}

function getHeadingDifference(first: number, second: number): number {
  const difference = Math.abs(first - second) % 360;
  return Math.min(difference, 360 - difference);
}

/** Returns how the segment meets `plaza`, or nothing when it stays out of range. */
function measureContact(plaza: TollRow, start: Position, end: Position): PlazaContact[] {
  const ruler = new CheapRuler(plaza.lat, 'meters');
  const position: Position = [plaza.lon, plaza.lat];
  if (ruler.pointToSegmentDistance(position, start, end) > MAX_PLAZA_DISTANCE_METERS) {
    return [];
  }
  const isChargedDirection =
    plaza.heading_degrees === null ||
    getHeadingDifference(ruler.bearing(start, end), plaza.heading_degrees) <=
      MAX_HEADING_DIFFERENCE_DEGREES;
  const endsWithinRange = ruler.distance(position, end) <= MAX_PLAZA_DISTANCE_METERS;
  return [
    { plaza, offsetMeters: ruler.distance(start, position), isChargedDirection, endsWithinRange },
  ];
}

/** Finds the main-line plazas along a route. Side gates charge only traffic that uses a ramp. */
export function createPlazaLocator(rows: TollRow[]) {
  const index = createPointIndex(rows);

  function findContacts(start: Point, end: Point): PlazaContact[] {
    const rowIndexes = index.search(
      Math.min(start.x, end.x) - SEARCH_MARGIN_DEGREES,
      Math.min(start.y, end.y) - SEARCH_MARGIN_DEGREES,
      Math.max(start.x, end.x) + SEARCH_MARGIN_DEGREES,
      Math.max(start.y, end.y) + SEARCH_MARGIN_DEGREES,
    );
    // Nearly every segment of a route takes this exit.
    if (rowIndexes.length === 0) {
      return [];
    }
    return rowIndexes
      .flatMap(rowIndex => {
        const row = rows[rowIndex];
        return row?.kind === 'main_line'
          ? measureContact(row, [start.x, start.y], [end.x, end.y])
          : [];
      })
      .sort((first, second) => first.offsetMeters - second.offsetMeters);
  }

  /** A pass lasts from entering the range of a plaza to leaving it, and is charged once. */
  function findPassedPlazas(line: Point[]): TollRow[] {
    const passedPlazas: TollRow[] = [];
    const chargedInCurrentPass = new Set<TollRow>();

    visitSegments(line, (start, end) => {
      // A repeated vertex has no bearing.
      if (start.x === end.x && start.y === end.y) {
        return;
      }
      for (const { plaza, isChargedDirection, endsWithinRange } of findContacts(start, end)) {
        if (isChargedDirection && !chargedInCurrentPass.has(plaza)) {
          passedPlazas.push(plaza);
          chargedInCurrentPass.add(plaza);
        }
        if (!endsWithinRange) {
          chargedInCurrentPass.delete(plaza);
        }
      }
    });
    return passedPlazas;
  }

  return { findPassedPlazas };
}
