import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatEdition, readEditions } from '../editionFiles';

const EDITIONS_DIRECTORY = path.join(__dirname, '../../../src/data/freightTables');

test.each(readEditions(EDITIONS_DIRECTORY))(
  'formatEdition reproduces the bundled file of $validFrom',
  edition => {
    const filePath = path.join(EDITIONS_DIRECTORY, `${edition.validFrom}.json`);
    expect(formatEdition(edition)).toBe(readFileSync(filePath, 'utf8'));
  },
);
