import fc from 'fast-check';
import { RECORD_KINDS } from '../../domain/backup';
import { importBackup } from '../backup';
import { getRecordId } from '../storedFormat';
import { damagedEntry, runAction, runActions, SEED, storeActions } from './support/arbitraries';
import {
  countWrites,
  createBackup,
  failWritesAfter,
  FILLED_ENTRIES,
  openInstall,
  readRecords,
  readRecordsAfterRestart,
} from './support/storeHarness';

const FAULT_RUNS = { seed: SEED, numRuns: 40 };
const DAMAGE_RUNS = { seed: SEED, numRuns: 300 };

/** Fails each write of `action` in turn, each time on a copy of `entries`, and yields the copy. */
async function* interruptEachWrite(entries, action) {
  const dryRun = await openInstall(entries);
  await action(dryRun.stores);
  const completedRecords = await readRecords(dryRun.stores);
  for (let writeIndex = 0; writeIndex < countWrites(dryRun.storage); writeIndex++) {
    const install = await openInstall(entries);
    const restoreWrites = failWritesAfter(install.storage, writeIndex);
    await expect(action(install.stores)).rejects.toThrow('disk full');
    restoreWrites();
    yield { ...install, action, completedRecords };
  }
}

async function* interruptEachAction(actions) {
  const { stores, storage } = await openInstall(FILLED_ENTRIES);
  for (const action of actions) {
    const earlierRecords = await readRecords(stores);
    const runThisAction = target => runAction(target, action);
    for await (const install of interruptEachWrite(storage.entries, runThisAction)) {
      yield { ...install, earlierRecords };
    }
    await runAction(stores, action);
  }
}

function checkEachFailedWrite(check) {
  return fc.assert(
    fc.asyncProperty(storeActions, async actions => {
      for await (const interruption of interruptEachAction(actions)) {
        await check(interruption);
      }
    }),
    FAULT_RUNS,
  );
}

/** A quote reserves its number in a write of its own, and a failure after it skips the number. */
const omitSequence = records => ({ ...records, quoteSequence: null });

describe('a failed write', () => {
  test('loses nothing that was saved', () =>
    checkEachFailedWrite(async ({ services, earlierRecords }) => {
      const records = await readRecordsAfterRestart(services);

      expect(omitSequence(records)).toEqual(omitSequence(earlierRecords));
    }));

  test('leaves the memory equal to the storage', () =>
    checkEachFailedWrite(async ({ stores, services }) => {
      expect(await readRecords(stores)).toEqual(await readRecordsAfterRestart(services));
    }));

  test('succeeds when tried again', () =>
    checkEachFailedWrite(async ({ stores, services, action, completedRecords }) => {
      await action(stores);

      const omitQuotes = records => ({
        ...omitSequence(records),
        calculations: records.calculations.map(record => ({ ...record, quote: !!record.quote })),
      });
      const records = await readRecordsAfterRestart(services);
      expect(omitQuotes(records)).toEqual(omitQuotes(completedRecords));
    }));
});

describe('a restart', () => {
  test('after every action gives the same records as no restart', () =>
    fc.assert(
      fc.asyncProperty(storeActions, async actions => {
        const uninterrupted = await openInstall();
        await runActions(uninterrupted.stores, actions);

        let restarted = await openInstall();
        for (const action of actions) {
          await runAction(restarted.stores, action);
          restarted = await openInstall(restarted.storage.entries);
        }

        expect(await readRecords(restarted.stores)).toEqual(
          await readRecords(uninterrupted.stores),
        );
      }),
      FAULT_RUNS,
    ));

  test('between any two writes of an import is repaired by importing again', () =>
    fc.assert(
      fc.asyncProperty(storeActions, storeActions, async (sourceActions, targetActions) => {
        const source = await openInstall(FILLED_ENTRIES);
        await runActions(source.stores, sourceActions);
        const target = await openInstall();
        await runActions(target.stores, targetActions);
        const backup = await createBackup(source.stores);
        const runImport = stores => importBackup(stores, backup);

        for await (const interruption of interruptEachWrite(target.storage.entries, runImport)) {
          const { stores } = await openInstall(interruption.storage.entries);
          await runImport(stores);

          expect(await readRecords(stores)).toEqual(interruption.completedRecords);
        }
      }),
      FAULT_RUNS,
    ));
});

describe('a damaged value', () => {
  test('hides no other record', async () => {
    const intactRecords = await readRecords((await openInstall(FILLED_ENTRIES)).stores);

    await fc.assert(
      fc.asyncProperty(damagedEntry, async ([key, text]) => {
        const listOthers = records =>
          Object.values(records)
            .flat()
            .filter(record => record.id !== getRecordId(key));

        const { stores } = await openInstall([...FILLED_ENTRIES, [key, text]]);

        expect(listOthers(await readRecords(stores))).toEqual(listOthers(intactRecords));
      }),
      DAMAGE_RUNS,
    );
  });

  test('is never overwritten, by an action or by an import of its record', async () => {
    const backup = await createBackup((await openInstall(FILLED_ENTRIES)).stores);

    await fc.assert(
      fc.asyncProperty(damagedEntry, storeActions, async ([key, text], actions) => {
        const { stores, storage } = await openInstall([...FILLED_ENTRIES, [key, text]]);
        fc.pre(RECORD_KINDS.some(kind => stores[kind].store.getState().unreadableKeys.length > 0));

        await runActions(stores, actions);
        await importBackup(stores, backup);

        expect(storage.entries.get(key)).toBe(text);
      }),
      DAMAGE_RUNS,
    );
  });

  test('never yields an export that an import refuses', () =>
    fc.assert(
      fc.asyncProperty(damagedEntry, async entry => {
        const { stores } = await openInstall([...FILLED_ENTRIES, entry]);

        expect((await createBackup(stores)).records).toEqual(await readRecords(stores));
      }),
      DAMAGE_RUNS,
    ));
});
