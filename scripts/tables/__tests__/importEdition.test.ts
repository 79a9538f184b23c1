import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readEditions } from '../editionFiles';
import { importEdition } from '../importEdition';
import { parseImportOptions } from '../importOptions';
import { CONTAINER_INDEX, createTableRows, FIRST_VALUE_INDEX, renderAct } from './actFixture';

const FULL_ACT = renderAct();
const PARTIAL_ACT = renderAct(['A', 'B']);

let directory;

function runImport(html, validFrom, ...flags) {
  const actPath = path.join(directory, 'act.html');
  writeFileSync(actPath, html);
  const options = parseImportOptions([actPath, '--valid-from', validFrom, ...flags]);
  return importEdition(options, directory).join('\n');
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'table-import-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('output', () => {
  test('is VALID_FROM.json by default', () => {
    runImport(FULL_ACT, '2030-03-04');
    const edition = JSON.parse(readFileSync(path.join(directory, '2030-03-04.json'), 'utf8'));
    expect(edition).toMatchObject({
      version: 'Resolução ANTT nº 9.001/2030',
      validFrom: '2030-03-04',
      rows: { length: 4 * 83 },
    });
  });

  test('goes to --output', () => {
    runImport(FULL_ACT, '2030-03-04', '--output', path.join(directory, 'draft.json'));
    expect(readdirSync(directory).sort()).toEqual(['act.html', 'draft.json']);
  });

  test('takes its name from --act-name', () => {
    runImport(FULL_ACT, '2030-03-04', '--act-name', 'Portaria "A"');
    expect(readEditions(directory)[0].version).toBe('Portaria "A"');
  });

  test('completes a partial edition', () => {
    runImport(PARTIAL_ACT, '2030-03-04', '--allow-missing-tables');
    runImport(FULL_ACT, '2030-03-04');
    expect(readEditions(directory)[0].rows).toHaveLength(4 * 83);
  });

  test.each([
    ['a changed value', FULL_ACT.replace('2,1025', '2,1026')],
    ['fewer tables', PARTIAL_ACT],
    ['another act', FULL_ACT.replace('9.001', '9.002')],
  ])('does not replace an edition with %s', (_description, html) => {
    runImport(FULL_ACT, '2030-03-04');
    expect(() => runImport(html, '2030-03-04', '--allow-missing-tables')).toThrow('--overwrite');
  });

  test('replaces an edition with --overwrite', () => {
    runImport(FULL_ACT, '2030-03-04');
    runImport(FULL_ACT.replace('2,1025', '2,1026'), '2030-03-04', '--overwrite');
    expect(readEditions(directory)[0].rows[0].displacementCoef).toBe(2.1026);
  });
});

describe('refusal', () => {
  test.each([
    ['missing tables', PARTIAL_ACT, '2030-03-04', 'Missing tables: C, D.'],
    ["a date before the act's", FULL_ACT, '2029-03-04', 'precedes the date of Resolução'],
    ['a date in another format', FULL_ACT, '04/03/2030', '"04/03/2030" is not a date'],
    ['a date that does not exist', FULL_ACT, '2031-02-29', '"2031-02-29" is not a date'],
    ['an oversized page', ' '.repeat(10_000_001), '2030-03-04', 'limit of 10 MB'],
  ])('of %s writes nothing', (_description, html, validFrom, expectedMessage) => {
    expect(() => runImport(html, validFrom)).toThrow(expectedMessage);
    expect(readEditions(directory)).toEqual([]);
  });

  test('of incomplete arguments prints the usage', () => {
    expect(() => parseImportOptions(['act.html'])).toThrow('Usage: npm run table:import');
  });
});

describe('comparison with the previous edition', () => {
  function renderShiftedAct() {
    const rows = createTableRows();
    for (const cells of rows.slice(CONTAINER_INDEX, CONTAINER_INDEX + 2)) {
      cells.push(...cells.splice(FIRST_VALUE_INDEX, 1));
    }
    return renderAct(['A', 'B', 'C', 'D'], rows);
  }

  beforeEach(() => {
    runImport(FULL_ACT, '2030-03-04');
  });

  test('reports the range of change', () => {
    const report = runImport(FULL_ACT.replace('200,10', '204,10'), '2030-06-01');
    expect(report).toContain('CC: 0.00% to +2.00%, median 0.00%');
  });

  test('flags an outlier', () => {
    const report = runImport(FULL_ACT.replace('200,10', '300,15'), '2030-06-01');
    expect(report).toContain('Table A, row "Granel sólido", 2 axles, CC: 200.1 → 300.15 (+50.00%)');
  });

  test('flags no outlier in a uniform increase', () => {
    const doubledAct = FULL_ACT.replace(/(\d)00,/g, (_match, digit) => `${digit * 200},`);
    expect(runImport(doubledAct, '2030-06-01')).toContain('Outliers: 0.');
  });

  test('uses the newest earlier edition that has each table', () => {
    runImport(PARTIAL_ACT, '2030-04-01', '--allow-missing-tables');
    runImport(FULL_ACT, '2030-12-01');
    const report = runImport(FULL_ACT, '2030-06-01');
    expect(report).toMatch(/Table B against .*2030-04-01[^]*Table C against .*2030-03-04/);
  });

  test('refuses a CCD and a CC row that are shifted together', () => {
    expect(() => runImport(renderShiftedAct(), '2030-06-01')).toThrow(
      'Table A, row "Conteinerizada", 2 axles: has a value, but is blank in',
    );
  });

  test('reports other blank cells with --allow-layout-change', () => {
    const report = runImport(renderShiftedAct(), '2030-06-01', '--allow-layout-change');
    expect(report).toContain('Table A, row "Conteinerizada", 9 axles: is blank');
  });
});
