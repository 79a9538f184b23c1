/** The form values that decide a floor, shared by both calculators. */
import { useMemo } from 'react';
import { useForm } from 'react-final-form';
import type { CalculationSummary } from '../../domain/calculation';
import { calculateFloor, findFloorRow } from '../../domain/floor';
import type { AxleCount, CargoType, Modality } from '../../domain/freightTable';
import { formatNumber, NUMBER_RULES, readNumber, readValidNumber } from '../../domain/numberRules';
import type { Vehicle } from '../../domain/vehicle';
import { useFormSelector } from '../form/useFormSelector';

const DEFAULT_AXLES = 5;

export interface TripValues {
  freightDate: string;
  modality: Modality;
  cargoType: CargoType;
  axles: AxleCount;
  /** As typed. */
  distanceKm: string;
  emptyReturn: boolean;
  /** Always null in the quick calculator. */
  vehicle: Vehicle | null;
}

export function createTripValues(today: string, axles: AxleCount = DEFAULT_AXLES): TripValues {
  return {
    freightDate: today,
    modality: 'A',
    cargoType: 'general',
    axles,
    distanceKm: '',
    emptyReturn: false,
    vehicle: null,
  };
}

export function toTripValues(calculation: CalculationSummary): TripValues {
  const { freightDate, modality, cargoType, axles, emptyReturn } = calculation;
  const distanceKm = formatNumber(calculation.distanceKm, NUMBER_RULES.distanceKm);
  const vehicle = calculation.kind === 'full' ? calculation.vehicle : null;
  return { freightDate, modality, cargoType, axles, distanceKm, emptyReturn, vehicle };
}

export function validateTrip(values: TripValues) {
  return { distanceKm: readNumber(values.distanceKm, NUMBER_RULES.distanceKm).error };
}

/** Converts values that passed `validateTrip` into the fields of a calculation. */
export function readTrip(values: TripValues) {
  const { freightDate, modality, cargoType, axles, emptyReturn } = values;
  const distanceKm = readValidNumber(values.distanceKm, NUMBER_RULES.distanceKm);
  return { freightDate, modality, cargoType, axles, distanceKm, emptyReturn };
}

export function useTripValue<Name extends keyof TripValues>(name: Name): TripValues[Name] {
  return useFormSelector((values: TripValues) => values[name]);
}

/** Returns a setter for the values that select the table's row, other than the axles. */
export function useRowChange() {
  const form = useForm<TripValues>();
  return <Name extends 'freightDate' | 'modality' | 'cargoType'>(
    name: Name,
    value: TripValues[Name],
  ) =>
    form.batch(() => {
      form.change(name, value);
      // An axle count that stood in for a blank cell holds for that row only.
      const { vehicle } = form.getState().values;
      if (vehicle) {
        form.change('axles', vehicle.axles);
      }
    });
}

/** The table's row for the form's values. It does not change as the user types a distance. */
export function useFloorRow() {
  const rowKey = useFormSelector(({ freightDate, modality, cargoType, axles }: TripValues) => ({
    freightDate,
    modality,
    cargoType,
    axles,
  }));
  const lookup = useMemo(() => findFloorRow(rowKey), [rowKey]);
  return { rowKey, lookup };
}

/** The floor for the form's values; null while the distance is invalid or there is no row. */
export function useLiveFloor() {
  const { rowKey } = useFloorRow();
  const emptyReturn = useTripValue('emptyReturn');
  const distanceKm = readNumber(useTripValue('distanceKm'), NUMBER_RULES.distanceKm).value;
  if (!distanceKm) {
    return null;
  }
  const floor = calculateFloor({ ...rowKey, distanceKm, emptyReturn });
  return floor.status === 'found' ? { ...floor, distanceKm, emptyReturn } : null;
}
