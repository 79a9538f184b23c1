import type { FreightRow, FreightTable, Modality } from '../../src/domain/freightTable';
import { describeCell } from './actLabels';

/** An outlier's change is more than this many percentage points from its table's median change. */
const OUTLIER_THRESHOLD_POINTS = 5;

const COEFFICIENTS = [
  { name: 'CCD', field: 'displacementCoef' },
  { name: 'CC', field: 'loadUnloadCoef' },
] as const;

/** Lines of text, for one table. */
interface TableComparison {
  summary: string[];
  outliers: string[];
  /** Cells that are blank in only one of the two editions. */
  layoutChanges: string[];
}

function getModalityRows(edition: FreightTable, modality: Modality): FreightRow[] {
  return edition.rows.filter(row => row.modality === modality);
}

function findSameCell(rows: FreightRow[], cell: FreightRow): FreightRow | undefined {
  return rows.find(row => row.cargoType === cell.cargoType && row.axles === cell.axles);
}

function formatPercent(percent: number): string {
  return `${percent > 0 ? '+' : ''}${percent.toFixed(2)}%`;
}

function compareCoefficient(
  { name, field }: (typeof COEFFICIENTS)[number],
  rows: FreightRow[],
  baselineRows: FreightRow[],
): Pick<TableComparison, 'summary' | 'outliers'> {
  const changes = rows.flatMap(row => {
    const baselineValue = findSameCell(baselineRows, row)?.[field];
    return baselineValue
      ? { row, baselineValue, percent: (row[field] / baselineValue - 1) * 100 }
      : [];
  });
  const percents = changes.map(change => change.percent).sort((left, right) => left - right);
  const median = percents[Math.floor(percents.length / 2)];
  if (median === undefined) {
    return { summary: [], outliers: [] };
  }
  const range = [Math.min(...percents), Math.max(...percents)].map(formatPercent).join(' to ');
  return {
    summary: [`  ${name}: ${range}, median ${formatPercent(median)}`],
    outliers: changes
      .filter(change => Math.abs(change.percent - median) > OUTLIER_THRESHOLD_POINTS)
      .map(
        ({ row, baselineValue, percent }) =>
          `${describeCell(row)}, ${name}: ${baselineValue} → ${row[field]} (${formatPercent(percent)})`,
      ),
  };
}

/**
 * Compares one table of `edition` with the newest earlier edition that has that table or, when
 * there is none, with the oldest. `bundledEditions` is sorted by `validFrom`.
 */
export function compareTable(
  modality: Modality,
  edition: FreightTable,
  bundledEditions: FreightTable[],
): TableComparison {
  const candidates = bundledEditions.filter(other => getModalityRows(other, modality).length > 0);
  const baseline =
    candidates.findLast(other => other.validFrom < edition.validFrom) ?? candidates[0];
  if (!baseline) {
    const summary = [`Table ${modality}: no edition to compare with.`];
    return { summary, outliers: [], layoutChanges: [] };
  }
  const rows = getModalityRows(edition, modality);
  const baselineRows = getModalityRows(baseline, modality);
  const comparisons = COEFFICIENTS.map(coefficient =>
    compareCoefficient(coefficient, rows, baselineRows),
  );
  return {
    summary: [
      `Table ${modality} against ${baseline.version} (${baseline.validFrom}):`,
      ...comparisons.flatMap(comparison => comparison.summary),
    ],
    outliers: comparisons.flatMap(comparison => comparison.outliers),
    layoutChanges: [
      ...rows
        .filter(row => !findSameCell(baselineRows, row))
        .map(row => `${describeCell(row)}: has a value, but is blank in ${baseline.version}.`),
      ...baselineRows
        .filter(row => !findSameCell(rows, row))
        .map(row => `${describeCell(row)}: is blank, but has a value in ${baseline.version}.`),
    ],
  };
}
