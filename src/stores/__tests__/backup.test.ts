import fc from 'fast-check';
import { MAX_BACKUP_BYTES } from '../../domain/backup';
import { buildRoute, buildRouteCalculation, buildVehicle, TEST_TIME } from '../../testing/records';
import { exportBackup, importBackup, planImport } from '../backup';
import { runActions, SEED, storeActions } from './support/arbitraries';
import {
  countWrites,
  createBackup,
  FILLED_ENTRIES,
  listIds,
  openInstall,
  readRecords,
  readRecordsAfterRestart,
} from './support/storeHarness';

const NOW = new Date(TEST_TIME);
const LATER_TIME = '2027-02-01T12:00:00.000Z';

async function createFilledBackup() {
  return createBackup((await openInstall(FILLED_ENTRIES)).stores);
}

describe('export', () => {
  test.each([
    ['record', `route:${TEST_TIME}:route-1`],
    ['polyline', `polyline:route:${TEST_TIME}:route-1`],
  ])('counts an unreadable %s as omitted', async (_description, key) => {
    const { stores } = await openInstall([...FILLED_ENTRIES, [key, '{']]);

    expect(await exportBackup(stores, NOW)).toMatchObject({ omittedCount: 1 });
  });

  test('counts nothing as omitted when every value is readable', async () => {
    const { stores } = await openInstall(FILLED_ENTRIES);

    expect(await exportBackup(stores, NOW)).toMatchObject({ omittedCount: 0 });
  });

  test('rejects when a read fails', async () => {
    const { stores, storage } = await openInstall(FILLED_ENTRIES);
    storage.getMany.mockRejectedValueOnce(new Error('I/O error'));

    await expect(exportBackup(stores, NOW)).rejects.toThrow('I/O error');
  });

  test('gives no file over the size that an import accepts', async () => {
    const { stores } = await openInstall();
    await stores.routes.save(buildRoute({ polyline: 'a'.repeat(MAX_BACKUP_BYTES) }));

    expect(await exportBackup(stores, NOW)).toEqual({ status: 'tooLarge' });
  });
});

describe('import', () => {
  test('into an empty install restores every record exactly', () =>
    fc.assert(
      fc.asyncProperty(storeActions, async actions => {
        const source = await openInstall();
        await runActions(source.stores, actions);
        const target = await openInstall();
        target.clock.getNow.mockReturnValue(new Date(LATER_TIME));

        await importBackup(target.stores, await createBackup(source.stores));

        expect(await readRecordsAfterRestart(target.services)).toEqual(
          await readRecords(source.stores),
        );
      }),
      { seed: SEED },
    ));

  test('takes 5,000 calculations with long routes, within the phone’s keys per write', async () => {
    const calculation = buildRouteCalculation(buildRoute({ polyline: 'ab\\c'.repeat(1250) }));
    const source = await openInstall();
    await source.stores.calculations.restore(
      Array.from({ length: 5000 }, (_, index) => ({ ...calculation, id: `id-${index}` })),
    );
    const { stores, storage } = await openInstall();

    await importBackup(stores, await createBackup(source.stores));

    const keyCounts = storage.setMany.mock.calls.map(([values]) => Object.keys(values).length);
    expect(storage.entries).toEqual(source.storage.entries);
    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
  });

  test('deletes nothing', async () => {
    const { stores } = await openInstall();
    await stores.vehicles.save(buildVehicle({ id: 'local' }));

    await importBackup(stores, await createFilledBackup());

    expect(listIds(stores.vehicles)).toEqual(['vehicle-2', 'vehicle-1', 'local']);
  });

  test.each([
    ['replaces an older record', '2027-01-01T00:00:00.000Z', 'Bitrem graneleiro'],
    ['keeps a newer record', LATER_TIME, 'Local name'],
  ])('%s', async (_description, updatedAt, expectedName) => {
    const { stores } = await openInstall();
    await stores.vehicles.restore([buildVehicle({ name: 'Local name', updatedAt })]);

    await importBackup(stores, await createFilledBackup());

    expect(stores.vehicles.findRecord('vehicle-1').name).toBe(expectedName);
  });

  test('replaces older settings that were created at another time', async () => {
    const { stores, services, clock } = await openInstall();
    clock.getNow.mockReturnValue(new Date('2026-06-01'));
    await stores.settings.update({ dieselPrice: '5' });

    await importBackup(stores, await createFilledBackup());

    const { settings } = await readRecordsAfterRestart(services);
    expect(settings).toMatchObject([{ dieselPrice: '6.499' }]);
  });

  test.each([
    { localNumber: 2, localTime: LATER_TIME, expectedNumber: 7 },
    { localNumber: 9, localTime: '2026-06-01', expectedNumber: 9 },
  ])(
    'keeps the higher of quote numbers 7 and $localNumber, though it is the older',
    async ({ localNumber, localTime, expectedNumber }) => {
      const { stores, clock } = await openInstall();
      clock.getNow.mockReturnValue(new Date(localTime));
      await stores.quoteSequence.update({ lastNumber: localNumber });

      await importBackup(stores, await createFilledBackup());

      expect(stores.quoteSequence.getValue().lastNumber).toBe(expectedNumber);
    },
  );

  test('a second time writes nothing', async () => {
    const { stores, storage } = await openInstall();
    await importBackup(stores, await createFilledBackup());
    storage.setMany.mockClear();

    await importBackup(stores, await createFilledBackup());

    expect(countWrites(storage)).toBe(0);
  });

  test('planning writes nothing', async () => {
    const { stores, storage } = await openInstall();

    await planImport(stores, await createFilledBackup());

    expect(countWrites(storage)).toBe(0);
  });
});
