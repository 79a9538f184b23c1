/** Converts between the full calculator's form values and a calculation. */
import type { TFunction } from 'i18next';
import type { FormErrors } from '../../components/form/AppForm';
import {
  readTrip,
  toTripValues,
  type TripValues,
  validateTrip,
} from '../../components/trip/tripValues';
import type { Costs, FullCalculation } from '../../domain/calculation';
import { isRefrigeratedCargo } from '../../domain/freightTable';
import {
  formatNumber,
  formatOptionalNumber,
  NUMBER_RULES,
  readNumber,
  readValidNumber,
} from '../../domain/numberRules';
import type { Offer } from '../../domain/offer';
import { priceCalculation } from '../../domain/priceCalculation';
import type { Route } from '../../domain/route';
import type { Settings } from '../../domain/settings';
import type { Vehicle } from '../../domain/vehicle';
import type { CalculationBase } from '../../hooks/useCalculationBase';
import { suggestTitle } from '../../i18n/describeCalculation';

/** In display order, which decides the first error. */
const NUMBER_NAMES = [
  'consumptionKmL',
  'dieselPrice',
  'otherPerKm',
  'tolls',
  'cargoValue',
  'adValoremPct',
  'marginPct',
  'refrigerationPerHour',
  'refrigerationHours',
  'deadheadKm',
  'weightT',
  'volumeM3',
] as const satisfies (keyof Costs | 'weightT' | 'volumeM3')[];

export type NumberName = (typeof NUMBER_NAMES)[number];

export interface FullValues extends TripValues, Record<NumberName, string> {
  route: Route | null;
  /** The text that the toll estimate put in `tolls`; null once the user types there. */
  estimatedTollText: string | null;
}

function mapNumbers<Value>(getValue: (name: NumberName) => Value): Record<NumberName, Value> {
  const entries = NUMBER_NAMES.map(name => [name, getValue(name)]);
  return Object.fromEntries(entries);
}

function formatNumbers(numbers: Partial<Record<NumberName, string | null>>) {
  return mapNumbers(name => formatOptionalNumber(numbers[name] ?? null, NUMBER_RULES[name]));
}

/** The values that choosing `vehicle` sets. A dry vehicle leaves a typed refrigeration cost alone. */
export function getVehicleValues(vehicle: Vehicle) {
  const { consumptionKmL, refrigerationPerHour } = formatNumbers({
    consumptionKmL: vehicle.consumptionKmL,
    refrigerationPerHour: vehicle.refrigerationCostPerHour,
  });
  return {
    vehicle,
    axles: vehicle.axles,
    consumptionKmL,
    ...(vehicle.refrigerated && { refrigerationPerHour }),
  };
}

/** The values that choosing no vehicle sets. A consumption that the user typed stays. */
export function getNoVehicleValues(values: FullValues, settings: Settings) {
  const isFromVehicle =
    values.vehicle && values.consumptionKmL === getVehicleValues(values.vehicle).consumptionKmL;
  const { consumptionKmL } = isFromVehicle ? formatNumbers(settings) : values;
  return { vehicle: null, consumptionKmL };
}

/** The trip's details that the user typed for an offer in the quick calculator. */
export function getOfferValues(offer: Offer) {
  const { tolls, weightT, volumeM3 } = formatNumbers(offer);
  return { tolls: offer.includesTolls ? tolls : '', weightT, volumeM3 };
}

/** The values that choosing `route` sets. A distance out of range is left unlinked, to be fixed. */
export function getRouteValues(route: Route) {
  const distanceKm = formatNumber(route.distanceKm, NUMBER_RULES.distanceKm);
  const { error } = readNumber(distanceKm, NUMBER_RULES.distanceKm);
  return { distanceKm, route: error ? null : route };
}

export function createFullValues(
  trip: TripValues,
  settings: Settings,
  defaultVehicle: Vehicle | null,
): FullValues {
  return {
    ...trip,
    ...formatNumbers(settings),
    ...(defaultVehicle?.axles === trip.axles && getVehicleValues(defaultVehicle)),
    route: null,
    estimatedTollText: null,
  };
}

export function toFullValues(calculation: FullCalculation): FullValues {
  const { costs, weightT, volumeM3, route, polyline, isTollEstimated } = calculation;
  const numbers = formatNumbers({ ...costs, weightT, volumeM3 });
  return {
    ...toTripValues(calculation),
    ...numbers,
    route: route && { ...route, polyline },
    estimatedTollText: isTollEstimated ? numbers.tolls : null,
  };
}

export function hasRefrigeration({ cargoType, vehicle }: TripValues): boolean {
  return isRefrigeratedCargo(cargoType) || vehicle?.refrigerated === true;
}

/** A hidden field counts as empty, whatever it last held. */
function getVisibleText(values: FullValues, name: NumberName): string {
  const isRefrigerationField = name === 'refrigerationPerHour' || name === 'refrigerationHours';
  return isRefrigerationField && !hasRefrigeration(values) ? '' : values[name];
}

export function validateFullValues(values: FullValues): FormErrors {
  return {
    ...validateTrip(values),
    ...mapNumbers(name => readNumber(getVisibleText(values, name), NUMBER_RULES[name]).error),
  };
}

function splitRoute(linkedRoute: Route | null) {
  if (!linkedRoute) {
    return { route: null, polyline: null };
  }
  const { polyline, ...route } = linkedRoute;
  return { route, polyline };
}

/** Prices valid values; null when the table has no row for them. */
export function buildFullCalculation(values: FullValues, base: CalculationBase, t: TFunction) {
  const { customTitle, ...keptFields } = base;
  const { weightT, volumeM3, ...costs } = mapNumbers(name =>
    readValidNumber(getVisibleText(values, name), NUMBER_RULES[name]),
  );
  return priceCalculation({
    ...keptFields,
    ...readTrip(values),
    ...splitRoute(values.route),
    kind: 'full',
    title: customTitle ?? values.route?.name ?? suggestTitle(values, t),
    hasCustomTitle: customTitle !== null,
    vehicle: values.vehicle,
    costs,
    isTollEstimated: values.tolls !== '' && values.tolls === values.estimatedTollText,
    weightT,
    volumeM3,
  });
}
