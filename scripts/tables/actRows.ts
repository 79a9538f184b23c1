import { isDeepStrictEqual } from 'node:util';
import { MODALITIES, type FreightRow, type Modality } from '../../src/domain/freightTable';
import { describeCell } from './actLabels';
import type { TableSection } from './actPage';
import { parseCoefficientTable } from './coefficientTable';
import { ImportError } from './importError';

function findUnmatchedRow(rows: FreightRow[], otherRows: FreightRow[]): FreightRow | undefined {
  return rows.find(row => !otherRows.some(otherRow => isDeepStrictEqual(row, otherRow)));
}

/** An act may print a table twice (Portaria SUROC 22/2026 repeats D); the copies must agree. */
function parseModalityRows(modality: Modality, sections: TableSection[]): FreightRow[] {
  const [rows = [], ...copies] = sections
    .filter(section => section.letter === modality)
    .map(section => parseCoefficientTable(modality, section.rows));
  for (const copy of copies) {
    const conflictingRow = findUnmatchedRow(rows, copy) ?? findUnmatchedRow(copy, rows);
    if (conflictingRow) {
      throw new ImportError(
        `${describeCell(conflictingRow)}: the page repeats the table with a different value.`,
      );
    }
  }
  return rows;
}

/** Returns the rows of every table that the act has, in `MODALITIES` order. */
export function parseActRows(sections: TableSection[]): FreightRow[] {
  const unknownSection = sections.find(
    section => !MODALITIES.some(modality => modality === section.letter),
  );
  if (unknownSection) {
    throw new ImportError(
      `Table ${unknownSection.letter} is unknown; the app has tables ${MODALITIES.join(', ')}.`,
    );
  }
  const rows = MODALITIES.flatMap(modality => parseModalityRows(modality, sections));
  if (rows.length === 0) {
    throw new ImportError("The page has no table of coefficients. Save the act's page as HTML.");
  }
  return rows;
}
