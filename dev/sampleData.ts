import { subDays } from 'date-fns/subDays';
import type { Calculation } from '../src/domain/calculation';
import { toIsoDate } from '../src/domain/dates';
import type { Issuer } from '../src/domain/quote';
import type { Route } from '../src/domain/route';
import type { Settings } from '../src/domain/settings';
import type { Vehicle } from '../src/domain/vehicle';
import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRoute,
  buildRouteCalculation,
  buildVehicle,
  TRIP_COSTS,
} from '../src/testing/records';

export interface SeedData {
  calculations?: Calculation[];
  routes?: Route[];
  vehicles?: Vehicle[];
  settings?: Partial<Settings>;
  issuer?: Partial<Issuer>;
}

export function createSampleData(now: Date) {
  function createDatedFields(id: string, ageInDays: number) {
    const date = subDays(now, ageInDays);
    const timestamp = date.toISOString();
    return { id, createdAt: timestamp, updatedAt: timestamp, freightDate: toIsoDate(date) };
  }

  const grainTruck = buildVehicle();
  const reefer = buildVehicle({
    id: 'vehicle-2',
    name: 'Carreta frigorífica',
    plate: 'XYZ9K87',
    axles: 6,
    consumptionKmL: '2.3',
    refrigerated: true,
    refrigerationCostPerHour: '28',
  });
  const route = buildRoute();

  return {
    vehicles: [grainTruck, reefer],
    routes: [route],
    settings: { otherPerKm: '2.2', adValoremPct: '0.3', defaultVehicleId: grainTruck.id },
    calculations: [
      buildFullCalculation({ ...createDatedFields('sample-1', 0), vehicle: grainTruck }),
      buildQuickCalculation({ ...createDatedFields('sample-2', 1), title: 'Carga geral, 5 eixos' }),
      buildRouteCalculation(route, {
        ...createDatedFields('sample-3', 2),
        cargoType: 'refrigerated',
        axles: 6,
        vehicle: reefer,
        weightT: '26',
        costs: {
          ...TRIP_COSTS,
          consumptionKmL: '2.3',
          tolls: '394.2',
          cargoValue: '320000',
          refrigerationHours: '14',
          refrigerationPerHour: '28',
          marginPct: '30',
        },
      }),
      buildQuickCalculation({
        ...createDatedFields('sample-4', 3),
        title: 'Contêiner para Santos',
        cargoType: 'containerized',
        distanceKm: '400',
        emptyReturn: true,
      }),
      buildQuickCalculation({
        ...createDatedFields('sample-5', 140),
        title: 'Milho, safrinha',
        cargoType: 'solidBulk',
        axles: 9,
        distanceKm: '620',
      }),
    ],
  } satisfies SeedData;
}
