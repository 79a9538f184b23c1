export const MODALITIES = ['A', 'B', 'C', 'D'] as const;

/** In the order of ANTT's acts. */
export const CARGO_TYPES = [
  'solidBulk',
  'liquidBulk',
  'refrigerated',
  'containerized',
  'general',
  'neobulk',
  'hazardousSolidBulk',
  'hazardousLiquidBulk',
  'hazardousRefrigerated',
  'hazardousContainerized',
  'hazardousGeneral',
  'pressurizedBulk',
] as const;

export const AXLE_COUNTS = [2, 3, 4, 5, 6, 7, 9] as const;

export type Modality = (typeof MODALITIES)[number];
export type CargoType = (typeof CARGO_TYPES)[number];
export type AxleCount = (typeof AXLE_COUNTS)[number];

export interface FreightRow {
  modality: Modality;
  cargoType: CargoType;
  axles: AxleCount;
  /** CCD, in R$/km. */
  displacementCoef: number;
  /** CC, in R$. */
  loadUnloadCoef: number;
  emptyReturnFactor: number;
}

/** One edition of ANTT's table. A cell that is blank in the act has no row. */
export interface FreightTable {
  /** The act's name, such as "Resolução ANTT nº 6.097/2026". */
  version: string;
  /** YYYY-MM-DD. */
  validFrom: string;
  rows: FreightRow[];
}

/** The law owes containers an empty return (Resolução ANTT 5.867/2020, art. 3 §4). */
export function isContainerCargo(cargoType: CargoType): boolean {
  return cargoType === 'containerized' || cargoType === 'hazardousContainerized';
}

export function isRefrigeratedCargo(cargoType: CargoType): boolean {
  return cargoType === 'refrigerated' || cargoType === 'hazardousRefrigerated';
}
