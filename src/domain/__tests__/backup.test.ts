import fc from 'fast-check';
import { buildRouteCalculation, buildVehicle, TEST_TIME } from '../../testing/records';
import { MAX_BACKUP_BYTES, parseBackup, planMerge, serializeBackup } from '../backup';

function buildBackup(records = {}) {
  return {
    exportedAt: TEST_TIME,
    records: {
      calculations: [buildRouteCalculation()],
      routes: [],
      vehicles: [buildVehicle({ name: 'Caminhão 🚚' })],
      settings: [],
      preferences: [],
      issuer: [],
      quoteSequence: [],
      ...records,
    },
  };
}

const TEXT = serializeBackup(buildBackup());
const indentText = indentation => JSON.stringify(JSON.parse(TEXT), null, indentation);

test('a backup file is pure ASCII', () => {
  expect(TEXT).toMatch(/^[ -~]+$/);
});

test.each([
  ['as written', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['with CRLF line ends', `${indentText(2).replaceAll('\n', '\r\n')}\r\n`],
  ['with tab indentation', indentText('\t')],
])('parses a backup %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ status: 'valid', backup: buildBackup() });
});

test.each([
  ['empty', ' \n'],
  ['foreign', '%PDF-1.7'],
  ['foreign', 'null'],
  ['foreign', '{"app":"another","backupVersion":1}'],
  ['newerVersion', '{"app":"br.com.fretefirme","backupVersion":2,"tables":{}}'],
])('refuses as %s: %j', (cause, text) => {
  expect(parseBackup(text).refusal).toEqual({ cause });
});

test('refuses a text over the size limit', () => {
  expect(parseBackup(TEXT.padEnd(MAX_BACKUP_BYTES + 1)).refusal).toEqual({ cause: 'tooLarge' });
});

test('refuses a file cut anywhere after its first field as truncated', () => {
  fc.assert(
    fc.property(fc.integer({ min: TEXT.indexOf(','), max: TEXT.length - 1 }), length => {
      expect(parseBackup(TEXT.slice(0, length)).refusal).toEqual({ cause: 'truncated' });
    }),
    { seed: 20270110 },
  );
});

test.each([
  ['records.vehicles[0].axles', { vehicles: [buildVehicle({ axles: 8 })] }],
  ['records.vehicles[1].id', { vehicles: [buildVehicle(), buildVehicle()] }],
  ['records.quoteSequence[0].id', { quoteSequence: [{ ...buildVehicle(), lastNumber: 1 }] }],
  ['records.routes', { routes: undefined }],
])('names the invalid value at %s', (path, records) => {
  const { refusal } = parseBackup(serializeBackup(buildBackup(records)));

  expect(refusal).toEqual({ cause: 'invalidRecord', path });
});

test.each([
  ['added', undefined],
  ['updated', buildVehicle({ updatedAt: '2027-01-10T14:59:59.999Z' })],
  ['kept', buildVehicle()],
  ['kept', buildVehicle({ updatedAt: '2027-01-10T15:00:00.001Z' })],
])('planMerge files a record under %s (case %#)', (outcome, stored) => {
  const plan = planMerge([buildVehicle()], () => stored);

  expect(plan).toEqual({ added: [], updated: [], kept: [], [outcome]: [buildVehicle()] });
});
