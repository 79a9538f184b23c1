/** The fixtures are what version 1 wrote. Never regenerate them: add a migration instead. */
import { parseBackup, RECORD_KINDS } from '../../domain/backup';
import { importBackup } from '../backup';
import backupV1 from './fixtures/backupV1.json';
import storedValuesV1 from './fixtures/storedValuesV1.json';
import { openInstall, readRecords } from './support/storeHarness';

test.each(RECORD_KINDS)('version 1 stored values open whole: %s', async kind => {
  const { stores } = await openInstall(Object.entries(storedValuesV1));

  const records = (await readRecords(stores))[kind];

  expect(records).not.toHaveLength(0);
  expect(records).toMatchObject(backupV1.records[kind]);
});

test('a version 1 backup imports whole', async () => {
  const { stores } = await openInstall();

  await importBackup(stores, parseBackup(JSON.stringify(backupV1)).backup);

  expect(await readRecords(stores)).toMatchObject(backupV1.records);
});

test('a backup covers every store', async () => {
  const { stores } = await openInstall();

  expect([...RECORD_KINDS].sort()).toEqual(Object.keys(stores).sort());
});
