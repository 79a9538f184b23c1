import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ImportError } from './importError';

const USAGE =
  'Usage: npm run table:import -- ACT.html --valid-from YYYY-MM-DD [--output FILE]\n' +
  '  [--allow-missing-tables] [--allow-layout-change] [--act-name NAME] [--overwrite]';

export function parseImportOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'valid-from': { type: 'string' },
      output: { type: 'string' },
      'act-name': { type: 'string' },
      'allow-missing-tables': { type: 'boolean', default: false },
      'allow-layout-change': { type: 'boolean', default: false },
      overwrite: { type: 'boolean', default: false },
    },
  });
  const [actPath] = positionals;
  const validFrom = values['valid-from'];
  if (!actPath || positionals.length > 1 || validFrom === undefined) {
    throw new ImportError(`Expected one HTML file and --valid-from.\n${USAGE}`);
  }
  if (!z.iso.date().safeParse(validFrom).success) {
    throw new ImportError(`--valid-from "${validFrom}" is not a date in the format YYYY-MM-DD.`);
  }
  return {
    actPath,
    validFrom,
    outputPath: values.output,
    actName: values['act-name'],
    allowsMissingTables: values['allow-missing-tables'],
    allowsLayoutChange: values['allow-layout-change'],
    canOverwrite: values.overwrite,
  };
}

export type ImportOptions = ReturnType<typeof parseImportOptions>;
