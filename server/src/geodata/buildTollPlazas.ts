import { writeFile } from 'node:fs/promises';
import { readCsv } from './readCsv';
import { tollRowSchema, type TollRow } from './sourceSchemas';

/** Validates the CSV at `tollsPath`, writes its rows to `outputPath` and returns their count. */
export async function buildTollPlazas(tollsPath: string, outputPath: string): Promise<number> {
  const rowsById = new Map<string, TollRow>();
  // A repeated row would be charged twice.
  const uniqueRowSchema = tollRowSchema.refine(row => !rowsById.has(row.plaza_id), {
    path: ['plaza_id'],
    message: 'expected a unique value',
  });
  for await (const row of readCsv(tollsPath, uniqueRowSchema)) {
    rowsById.set(row.plaza_id, row);
  }
  await writeFile(outputPath, JSON.stringify([...rowsById.values()]));
  return rowsById.size;
}
