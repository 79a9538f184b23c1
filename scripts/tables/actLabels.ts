import { CARGO_TYPES, type CargoType, type FreightRow } from '../../src/domain/freightTable';

/** As ANTT's acts spell them. */
export const CARGO_LABELS: Record<CargoType, string> = {
  solidBulk: 'Granel sólido',
  liquidBulk: 'Granel líquido',
  refrigerated: 'Frigorificada ou Aquecida',
  containerized: 'Conteinerizada',
  general: 'Carga Geral',
  neobulk: 'Neogranel',
  hazardousSolidBulk: 'Perigosa (granel sólido)',
  hazardousLiquidBulk: 'Perigosa (granel líquido)',
  hazardousRefrigerated: 'Perigosa (frigorificada ou aquecida)',
  hazardousContainerized: 'Perigosa (conteinerizada)',
  hazardousGeneral: 'Perigosa (carga geral)',
  pressurizedBulk: 'Carga Granel Pressurizada',
};

const labelCollator = new Intl.Collator('pt-BR', { sensitivity: 'base', ignorePunctuation: true });

/** Ignores case, accents, punctuation and spaces. */
export function findCargoType(label: string): CargoType | undefined {
  return CARGO_TYPES.find(cargoType => labelCollator.compare(CARGO_LABELS[cargoType], label) === 0);
}

export function describeRow(row: Pick<FreightRow, 'modality' | 'cargoType'>): string {
  return `Table ${row.modality}, row "${CARGO_LABELS[row.cargoType]}"`;
}

export function describeCell(cell: Pick<FreightRow, 'modality' | 'cargoType' | 'axles'>): string {
  return `${describeRow(cell)}, ${cell.axles} axles`;
}
