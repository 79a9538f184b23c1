import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MODALITIES, type FreightTable } from '../../src/domain/freightTable';
import { parseActPage, type ActPage } from './actPage';
import { parseActRows } from './actRows';
import { findActTitle } from './actTitle';
import { readEditions, writeEdition } from './editionFiles';
import { ImportError } from './importError';
import type { ImportOptions } from './importOptions';
import { compareTable } from './tableComparison';

const MAX_PAGE_SIZE_MB = 10;

function readActPage(actPath: string): ActPage {
  if (statSync(actPath).size > MAX_PAGE_SIZE_MB * 1_000_000) {
    throw new ImportError(`${actPath} is larger than the limit of ${MAX_PAGE_SIZE_MB} MB.`);
  }
  return parseActPage(readFileSync(actPath));
}

function getActName(page: ActPage, { actName, validFrom }: ImportOptions): string {
  if (actName) {
    return actName;
  }
  const { name, signedOn } = findActTitle(page.paragraphs);
  if (validFrom < signedOn) {
    throw new ImportError(`--valid-from ${validFrom} precedes the date of ${name}, ${signedOn}.`);
  }
  return name;
}

function formatList(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [title, ...lines.map(line => `  ${line}`)] : [];
}

/** Writes the act's edition and returns the lines of a report. A refusal writes nothing. */
export function importEdition(options: ImportOptions, editionsDirectory: string): string[] {
  const page = readActPage(options.actPath);
  const rows = parseActRows(page.sections);
  const edition: FreightTable = {
    version: getActName(page, options),
    validFrom: options.validFrom,
    rows,
  };

  const modalities = MODALITIES.filter(modality => rows.some(row => row.modality === modality));
  const missingTables = MODALITIES.filter(modality => !modalities.includes(modality)).join(', ');
  if (missingTables && !options.allowsMissingTables) {
    throw new ImportError(
      `Missing tables: ${missingTables}. Save the whole page, ` +
        'or pass --allow-missing-tables if this is intended.',
    );
  }

  const bundledEditions = readEditions(editionsDirectory);
  const comparisons = modalities.map(modality => compareTable(modality, edition, bundledEditions));
  const outliers = comparisons.flatMap(comparison => comparison.outliers);
  const layoutChanges = formatList(
    'The blank cells changed:',
    comparisons.flatMap(comparison => comparison.layoutChanges),
  );
  if (layoutChanges.length > 0 && !options.allowsLayoutChange) {
    throw new ImportError(
      `${layoutChanges.join('\n')}\n` +
        'A column may be shifted. Pass --allow-layout-change if the published act is like this.',
    );
  }

  const outputPath =
    options.outputPath ?? path.join(editionsDirectory, `${edition.validFrom}.json`);
  writeEdition(edition, outputPath, options.canOverwrite);

  return [
    `${edition.version}, valid from ${edition.validFrom}: ${rows.length} rows.`,
    ...formatList(
      'Check the date against the act:',
      page.paragraphs.filter(paragraph => /entra(rá)? em vigor/i.test(paragraph)),
    ),
    ...(missingTables ? [`Missing tables: ${missingTables}.`] : []),
    ...comparisons.flatMap(comparison => comparison.summary),
    ...layoutChanges,
    `Outliers: ${outliers.length}.`,
    ...formatList('Check each against the published act:', outliers),
    `Wrote ${outputPath}`,
  ];
}
