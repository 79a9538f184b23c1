import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FreightTable } from '../../src/domain/freightTable';
import { ImportError } from './importError';

/** Sorted by `validFrom`, which is each file's name. */
export function readEditions(directory: string): FreightTable[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
}

/** One row per line, so that a diff shows each changed cell. A whole coefficient ends in ".0". */
export function formatEdition({ version, validFrom, rows }: FreightTable): string {
  const rowLines = rows.map(row => JSON.stringify(row).replace(/(Coef":\d+),/g, '$1.0,'));
  const header = `{"version":${JSON.stringify(version)},"validFrom":"${validFrom}","rows":[`;
  return `${header}\n${rowLines.join(',\n')}\n]}\n`;
}

function splitLines(json: string): string[] {
  return json.split(/,?\r?\n/);
}

/** Unless `canOverwrite`, an existing file may only gain rows, as when an edition is completed. */
export function writeEdition(edition: FreightTable, filePath: string, canOverwrite: boolean): void {
  const json = formatEdition(edition);
  if (!canOverwrite && existsSync(filePath)) {
    const newLines = new Set(splitLines(json));
    const lostLine = splitLines(readFileSync(filePath, 'utf8')).find(line => !newLines.has(line));
    if (lostLine !== undefined) {
      throw new ImportError(
        `${filePath} exists and would lose the line\n  ${lostLine}\nPass --overwrite to replace it.`,
      );
    }
  }
  writeFileSync(filePath, json);
}
