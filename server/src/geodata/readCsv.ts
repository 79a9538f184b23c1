import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse, type Info } from 'csv-parse';
import type { z } from 'zod';
import { getErrorMessage } from '../errors';

/** What a UTF-8 decoder yields for bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

type CsvRecord = { record: Record<string, string>; info: Info };

function parseHeader(header: string[], requiredColumns: string[]): string[] {
  const columns = header.map(column => column.trim().toLowerCase());
  for (const column of requiredColumns) {
    if (!columns.includes(column)) {
      throw new Error(
        `line 1: missing column "${column}"; expected the comma-separated header ` +
          requiredColumns.join(','),
      );
    }
    if (columns.indexOf(column) !== columns.lastIndexOf(column)) {
      throw new Error(`line 1: duplicate column "${column}"`);
    }
  }
  return columns;
}

function parseRecord<Schema extends z.ZodObject>({ record, info }: CsvRecord, schema: Schema) {
  if (Object.values(record).some(value => value.includes(REPLACEMENT_CHARACTER))) {
    throw new Error(`line ${info.lines}: invalid UTF-8; save the file as UTF-8`);
  }
  const result = schema.safeParse(record);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      return `${column} is ${JSON.stringify(record[column])}: ${message}`;
    });
    throw new Error(`line ${info.lines}: ${problems.join('; ')}`);
  }
  return result.data;
}

/**
 * Streams the rows of a UTF-8 CSV file, gzipped when `filePath` ends in `.gz`, validated by
 * `rowSchema`. Errors name the file and the line.
 */
export async function* readCsv<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema,
): AsyncGenerator<z.output<Schema>> {
  const parser = parse({
    bom: true,
    columns: (header: string[]) => parseHeader(header, Object.keys(rowSchema.shape)),
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const decompressor = filePath.endsWith('.gz') ? createGunzip() : new PassThrough();
  // A failure in any stream destroys `parser`, so it surfaces in the loop below.
  pipeline(createReadStream(filePath), decompressor, parser, () => {});

  try {
    for await (const csvRecord of parser) {
      yield parseRecord(csvRecord, rowSchema);
    }
    if (parser.info.records === 0) {
      throw new Error('no data rows');
    }
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`);
  }
}
