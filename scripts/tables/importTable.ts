/** The entry point of `npm run table:import`; see docs/tables.md. */
import path from 'node:path';
import { EDITION_LOADERS } from '../../src/data/editionLoaders';
import { importEdition } from './importEdition';
import { ImportError } from './importError';
import { parseImportOptions } from './importOptions';

const EDITIONS_DIRECTORY = path.join(__dirname, '../../src/data/freightTables');

try {
  const options = parseImportOptions(process.argv.slice(2));
  const { validFrom, outputPath } = options;
  console.log(importEdition(options, EDITIONS_DIRECTORY).join('\n'));
  if (outputPath === undefined && !(validFrom in EDITION_LOADERS)) {
    console.log('Add this line to src/data/editionLoaders.ts:');
    console.log(`  '${validFrom}': () => require('./freightTables/${validFrom}.json'),`);
  }
} catch (error) {
  // Node's errors for an unknown option or an inaccessible file have a `code`.
  if (!(error instanceof ImportError || (error instanceof Error && 'code' in error))) {
    throw error;
  }
  console.error(`Import refused. ${error.message}`);
  process.exitCode = 1;
}
