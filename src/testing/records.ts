/** Builders of valid records. The full calculation is a soy trip whose floor is R$ 9.548,68. */
import type { FullCalculation, QuickCalculation } from '../domain/calculation';
import { priceCalculation } from '../domain/priceCalculation';
import type { Route } from '../domain/route';
import type { Vehicle } from '../domain/vehicle';

/** Noon in Brasília on 2027-01-10, when Resolução 6.097/2026 is in force. */
export const TEST_TIME = '2027-01-10T15:00:00.000Z';

const TIMESTAMPS = { createdAt: TEST_TIME, updatedAt: TEST_TIME };

const COMMON_FIELDS = {
  ...TIMESTAMPS,
  hasCustomTitle: true,
  freightDate: '2027-01-10',
  modality: 'A',
  emptyReturn: false,
  offer: null,
  quote: null,
  polyline: null,
} as const;

export function buildQuickCalculation(overrides: Partial<QuickCalculation> = {}) {
  return priceCalculation({
    ...COMMON_FIELDS,
    id: 'quick-1',
    kind: 'quick',
    title: 'Paletes para Curitiba',
    cargoType: 'general',
    axles: 5,
    distanceKm: '500',
    ...overrides,
  }) as QuickCalculation;
}

export const TRIP_COSTS = {
  consumptionKmL: '2',
  dieselPrice: '7.36',
  tolls: '900',
  cargoValue: '80000',
  adValoremPct: '0.3',
  refrigerationHours: '0',
  refrigerationPerHour: '0',
  otherPerKm: '2.2',
  marginPct: '20',
  deadheadKm: '0',
};

export function buildFullCalculation(overrides: Partial<FullCalculation> = {}) {
  return priceCalculation({
    ...COMMON_FIELDS,
    id: 'full-1',
    kind: 'full',
    title: 'Sorriso → Miritituba',
    cargoType: 'solidBulk',
    axles: 7,
    distanceKm: '1070',
    route: null,
    vehicle: null,
    costs: TRIP_COSTS,
    isTollEstimated: false,
    weightT: '37',
    volumeM3: '50',
    ...overrides,
  }) as FullCalculation;
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    ...TIMESTAMPS,
    id: 'vehicle-1',
    name: 'Bitrem graneleiro',
    plate: 'ABC1D23',
    axles: 7,
    consumptionKmL: '2',
    refrigerated: false,
    refrigerationCostPerHour: '0',
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    ...TIMESTAMPS,
    id: 'route-1',
    name: 'São Paulo → Rio de Janeiro',
    points: [
      { kind: 'origin', label: 'São Paulo, SP', lat: -23.5505, lon: -46.6333 },
      { kind: 'stop', label: 'Taubaté, SP', lat: -23.0264, lon: -45.5553 },
      { kind: 'destination', label: 'Rio de Janeiro, RJ', lat: -22.9068, lon: -43.1729 },
    ],
    distanceKm: 439,
    durationMin: 410,
    accessDistanceKm: 2,
    polyline: 'ruvnCbas{GsjgAccrC__]kl~@otkBc{vEnbd@_etBneo@{fcC',
    computedAt: TEST_TIME,
    ...overrides,
  };
}

/** A full calculation linked to `route`. */
export function buildRouteCalculation(
  { polyline, ...route }: Route = buildRoute(),
  overrides: Partial<FullCalculation> = {},
) {
  const distanceKm = String(route.distanceKm);
  return buildFullCalculation({ title: route.name, route, polyline, distanceKm, ...overrides });
}
