/** The legal minimum freight. Articles are those of Resolução ANTT 5.867/2020. */
import { type Decimal, type DecimalSource, toDecimal } from './decimal';
import { findEdition } from './editions';
import type { AxleCount, CargoType, FreightRow, Modality } from './freightTable';

interface FloorInputs {
  /** YYYY-MM-DD. */
  freightDate: string;
  modality: Modality;
  cargoType: CargoType;
  axles: AxleCount;
  distanceKm: DecimalSource;
  emptyReturn: boolean;
}

export type FloorCoefficients = Pick<
  FreightRow,
  'displacementCoef' | 'loadUnloadCoef' | 'emptyReturnFactor'
>;

interface FoundRow {
  status: 'found';
  tableVersion: string;
  coefficients: FloorCoefficients;
}

type RowLookupFailure =
  | { status: 'missingRow'; tableVersion: string; substituteAxles: AxleCount | null }
  | { status: 'noEdition' };

type FloorResult = (FoundRow & { floorValue: Decimal }) | RowLookupFailure;

/** A blank cell takes the next lower axle count, or else the next higher (art. 5 §5). */
function findSubstituteAxles(rows: FreightRow[], axles: AxleCount): AxleCount | null {
  const counts = rows.map(row => row.axles).sort((a, b) => a - b);
  return counts.filter(count => count < axles).pop() ?? counts[0] ?? null;
}

export function findFloorRow(
  inputs: Pick<FloorInputs, 'freightDate' | 'modality' | 'cargoType' | 'axles'>,
): FoundRow | RowLookupFailure {
  const { freightDate, modality, cargoType, axles } = inputs;
  const edition = findEdition(freightDate, modality);
  if (!edition) {
    return { status: 'noEdition' };
  }
  const tableVersion = edition.version;
  const rows = edition.rows.filter(row => row.modality === modality && row.cargoType === cargoType);
  const row = rows.find(candidate => candidate.axles === axles);
  if (!row) {
    return {
      status: 'missingRow',
      tableVersion,
      substituteAxles: findSubstituteAxles(rows, axles),
    };
  }
  const { displacementCoef, loadUnloadCoef, emptyReturnFactor } = row;
  return {
    status: 'found',
    tableVersion,
    coefficients: { displacementCoef, loadUnloadCoef, emptyReturnFactor },
  };
}

/** The three addends of a floor. The return leg pays no second CC. */
export function calculateFloorTerms(
  coefficients: FloorCoefficients,
  { distanceKm, emptyReturn }: Pick<FloorInputs, 'distanceKm' | 'emptyReturn'>,
) {
  const displacement = toDecimal(distanceKm).times(coefficients.displacementCoef);
  return {
    displacement,
    loadUnload: toDecimal(coefficients.loadUnloadCoef),
    returnLeg: displacement.times(emptyReturn ? coefficients.emptyReturnFactor : 0),
  };
}

/** Returns the unrounded floor. */
export function calculateFloor(inputs: FloorInputs): FloorResult {
  if (toDecimal(inputs.distanceKm).lte(0)) {
    throw new RangeError(`distanceKm must be greater than 0, got ${inputs.distanceKm}`);
  }
  const lookup = findFloorRow(inputs);
  if (lookup.status !== 'found') {
    return lookup;
  }
  const { displacement, loadUnload, returnLeg } = calculateFloorTerms(lookup.coefficients, inputs);
  return { ...lookup, floorValue: displacement.plus(loadUnload).plus(returnLeg) };
}
