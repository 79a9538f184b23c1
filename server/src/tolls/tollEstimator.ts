import type { RouteTolls } from '../../../src/domain/routingApi';
import type { TollRow } from '../geodata/sourceSchemas';
import type { Point } from '../routing/routeLine';
import { STATE_CODES } from '../states';
import { createPlazaLocator } from './plazaLocator';
import type { StateLocator } from './stateLocator';

export type TollEstimator = ReturnType<typeof createTollEstimator>;

export function createTollEstimator(rows: TollRow[], stateLocator: StateLocator) {
  const plazaLocator = createPlazaLocator(rows);
  const statesWithData = new Set(
    rows.map(row => stateLocator.findStateByVote({ x: row.lon, y: row.lat })),
  );
  const statesWithoutData = STATE_CODES.filter(state => !statesWithData.has(state));

  function estimateTolls(roadLine: Point[]): RouteTolls {
    const crossedStates = stateLocator.findCrossedStates(roadLine);
    return {
      plazas: plazaLocator.findPassedPlazas(roadLine).map(row => ({
        name: row.name,
        road: row.road,
        pricePerAxle: row.price_per_axle_brl,
        tariffDate: row.tariff_date,
      })),
      statesWithoutData,
      crossedStatesWithoutData: statesWithoutData.filter(state => crossedStates.has(state)),
    };
  }

  return { estimateTolls };
}
