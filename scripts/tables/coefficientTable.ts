/** Converts the cell texts of one table, A to D, to freight rows. Ambiguous input is refused. */
import {
  AXLE_COUNTS,
  CARGO_TYPES,
  type CargoType,
  type FreightRow,
  type Modality,
} from '../../src/domain/freightTable';
import { describeCell, describeRow, findCargoType } from './actLabels';
import { ImportError } from './importError';

/** Set by Resolução ANTT 5.867/2020; the tables do not state it. */
const EMPTY_RETURN_FACTOR = 0.92;

/** The exact number of decimals makes a lost digit or a misplaced comma an error. */
const COEFFICIENT_FORMATS = {
  CCD: { unit: 'R$/km', pattern: /^[1-9]\d?,\d{4}$/, example: '4,1056' },
  CC: { unit: 'R$', pattern: /^[1-9](?:\d{0,3}|[. ]\d{3}),\d{2}$/, example: '1.067,06' },
};
const BLANK_CELL_PATTERN = /^[-–—]?$/;

type CoefficientName = keyof typeof COEFFICIENT_FORMATS;
type RowKey = Pick<FreightRow, 'modality' | 'cargoType'>;

function findCoefficientIndex(cells: string[], name: CoefficientName): number {
  return cells.findIndex(cell => cell.toUpperCase().endsWith(`(${name})`));
}

function isAxleHeader(cells: string[]): boolean {
  return cells.every(cell => /^\d*$/.test(cell));
}

function isColumnTitleRow(cells: string[]): boolean {
  return cells.some(cell => /tipo de carga|número de eixos/i.test(cell));
}

function validateAxleHeaders(modality: Modality, headers: string[][]): void {
  const expectedColumns = AXLE_COUNTS.join(', ');
  if (headers.length === 0) {
    throw new ImportError(`Table ${modality}: no header row of axle counts (${expectedColumns}).`);
  }
  for (const header of headers) {
    const columns = header.filter(Boolean).join(', ');
    if (columns !== expectedColumns) {
      throw new ImportError(
        `Table ${modality}: the axle columns are ${columns}; expected ${expectedColumns}.`,
      );
    }
  }
}

/** Returns one value per axle count, null for a blank cell. */
function parseValues(rowKey: RowKey, name: CoefficientName, cells: string[]): (number | null)[] {
  const { unit, pattern, example } = COEFFICIENT_FORMATS[name];
  const [unitText = '', ...valueTexts] = cells.slice(findCoefficientIndex(cells, name) + 1);
  if (unitText.replaceAll(' ', '').toLowerCase() !== unit.toLowerCase()) {
    throw new ImportError(
      `${describeRow(rowKey)}, ${name}: the unit cell is "${unitText}"; expected "${unit}".`,
    );
  }
  if (valueTexts.length !== AXLE_COUNTS.length) {
    throw new ImportError(
      `${describeRow(rowKey)}, ${name}: ${valueTexts.length} cells for ` +
        `${AXLE_COUNTS.length} axle columns: "${valueTexts.join(' | ')}".`,
    );
  }
  return AXLE_COUNTS.map((axles, columnIndex) => {
    const text = valueTexts[columnIndex] ?? '';
    if (BLANK_CELL_PATTERN.test(text)) {
      return null;
    }
    if (!pattern.test(text)) {
      throw new ImportError(
        `${describeCell({ ...rowKey, axles })}, ${name}: "${text}" is not a number ` +
          `in the format ${example}.`,
      );
    }
    return Number(text.replace(/[. ]/g, '').replace(',', '.'));
  });
}

function parseCargoType(modality: Modality, displacementCells: string[]): CargoType {
  const coefficientIndex = findCoefficientIndex(displacementCells, 'CCD');
  if (coefficientIndex === -1) {
    throw new ImportError(
      `Table ${modality}, row "${displacementCells.join(' | ')}": expected a "(CCD)" cell.`,
    );
  }
  const label = displacementCells[coefficientIndex - 1] ?? '';
  const cargoType = findCargoType(label);
  if (!cargoType) {
    throw new ImportError(`Table ${modality}, row "${label}": unknown cargo type.`);
  }
  return cargoType;
}

function parseRowPair(
  rowKey: RowKey,
  displacementCells: string[],
  loadUnloadCells: string[],
): FreightRow[] {
  const coefficientIndex = findCoefficientIndex(loadUnloadCells, 'CC');
  const label = loadUnloadCells[coefficientIndex - 1];
  if (coefficientIndex === -1 || (label && findCargoType(label) !== rowKey.cargoType)) {
    throw new ImportError(`${describeRow(rowKey)}: its CC row does not follow its CCD row.`);
  }
  const displacementCoefs = parseValues(rowKey, 'CCD', displacementCells);
  const loadUnloadCoefs = parseValues(rowKey, 'CC', loadUnloadCells);

  return AXLE_COUNTS.flatMap((axles, columnIndex) => {
    const cell = { ...rowKey, axles };
    const displacementCoef = displacementCoefs[columnIndex];
    const loadUnloadCoef = loadUnloadCoefs[columnIndex];
    if (displacementCoef && loadUnloadCoef) {
      return { ...cell, displacementCoef, loadUnloadCoef, emptyReturnFactor: EMPTY_RETURN_FACTOR };
    }
    if (displacementCoef || loadUnloadCoef) {
      throw new ImportError(
        `${describeCell(cell)}: only ${displacementCoef ? 'CCD' : 'CC'} has a value. ` +
          'A column may be shifted.',
      );
    }
    return [];
  });
}

/** Each cargo type takes two rows: CCD, then CC. The result is in `CARGO_TYPES` order. */
export function parseCoefficientTable(modality: Modality, tableRows: string[][]): FreightRow[] {
  const contentRows = tableRows.filter(cells => cells.some(Boolean) && !isColumnTitleRow(cells));
  validateAxleHeaders(modality, contentRows.filter(isAxleHeader));
  const bodyRows = contentRows.filter(cells => !isAxleHeader(cells));

  const rowsByCargoType = new Map<CargoType, FreightRow[]>();
  for (let rowIndex = 0; rowIndex < bodyRows.length; rowIndex += 2) {
    const [displacementCells = [], loadUnloadCells = []] = bodyRows.slice(rowIndex, rowIndex + 2);
    const rowKey = { modality, cargoType: parseCargoType(modality, displacementCells) };
    if (rowsByCargoType.has(rowKey.cargoType)) {
      throw new ImportError(`${describeRow(rowKey)}: duplicate cargo type.`);
    }
    rowsByCargoType.set(rowKey.cargoType, parseRowPair(rowKey, displacementCells, loadUnloadCells));
  }

  return CARGO_TYPES.flatMap(cargoType => {
    const rows = rowsByCargoType.get(cargoType);
    if (!rows) {
      throw new ImportError(`${describeRow({ modality, cargoType })}: the row is missing.`);
    }
    return rows;
  });
}
