import { openTestStores } from '../../testing/openTestStores';
import { buildRoute, buildVehicle, TEST_TIME } from '../../testing/records';
import { createStores, openStores } from '../createStores';
import { createStoreServices, listIds, openInstall } from './support/storeHarness';

const ROUTE_KEY = `route:${TEST_TIME}:route-1`;
const POLYLINE_KEY = `polyline:${ROUTE_KEY}`;

function buildDatedRoutes(count) {
  return Array.from({ length: count }, (_, index) =>
    buildRoute({ id: `id-${index}`, createdAt: new Date(index * 1000).toISOString() }),
  );
}

/** Opens the stores as start-up does, which leaves every route unread. */
async function openWithoutRoutes(services) {
  const stores = createStores(services);
  await openStores(stores, services.storage);
  return stores;
}

describe('saving', () => {
  test('a saved record and its polyline are there after a restart', async () => {
    const { stores, services } = await openInstall();
    const { polyline, ...summary } = buildRoute();

    await stores.routes.save(buildRoute());

    const { routes } = await openTestStores(services);
    expect(routes.findRecord('route-1')).toEqual(summary);
    expect(await routes.loadPolyline('route-1')).toBe(polyline);
  });

  test('saving twice at once stores one record', async () => {
    const { stores, storage } = await openInstall();

    await Promise.all([stores.vehicles.save(buildVehicle()), stores.vehicles.save(buildVehicle())]);

    expect(storage.entries.size).toBe(1);
  });

  test('a record saved without its polyline keeps the stored one', async () => {
    const { stores } = await openInstall();
    await stores.routes.save(buildRoute());

    await stores.routes.save({ ...stores.routes.findRecord('route-1'), name: 'Dutra' });

    expect(await stores.routes.loadPolyline('route-1')).toBe(buildRoute().polyline);
  });

  test('a null polyline clears the stored one', async () => {
    const { stores } = await openInstall();
    await stores.routes.save(buildRoute());

    await stores.routes.save(buildRoute({ polyline: null }));

    expect(await stores.routes.loadPolyline('route-1')).toBeNull();
  });

  test('updatedAt advances even when the clock goes back', async () => {
    const { stores, clock } = await openInstall();
    await stores.vehicles.save(buildVehicle());
    clock.getNow.mockReturnValue(new Date('2020-01-01'));

    await stores.vehicles.save(buildVehicle());

    expect(stores.vehicles.findRecord('vehicle-1').updatedAt).toBe('2027-01-10T15:00:00.001Z');
  });

  test.each([{ name: '' }, { polyline: 'not a polyline' }])(
    'refuses %j, which could not be read back',
    async fields => {
      const { stores, storage } = await openInstall();

      await expect(stores.routes.save(buildRoute(fields))).rejects.toThrow();

      expect(storage.entries.size).toBe(0);
    },
  );

  test('a record saved before it was loaded is listed once, as readable', async () => {
    const { stores, services } = await openInstall();
    await stores.routes.save(buildRoute());
    const { routes } = await openWithoutRoutes(services);

    await routes.save(buildRoute({ name: 'Dutra' }));
    await routes.load();

    expect(routes.store.getState()).toMatchObject({
      records: [{ name: 'Dutra' }],
      unreadableKeys: [],
    });
  });

  test('a bulk restore keeps no polyline in memory', async () => {
    const { stores } = await openInstall();

    await stores.routes.restore(buildDatedRoutes(3));

    expect(stores.routes.store.getState().polylines.size).toBe(0);
  });

  test('a bulk restore refreshes a polyline that a screen has loaded', async () => {
    const { stores } = await openInstall();
    await stores.routes.save(buildRoute());

    await stores.routes.restore([buildRoute({ polyline: 'abcd' })]);

    expect(stores.routes.store.getState().polylines.get('route-1')).toBe('abcd');
  });
});

describe('removing', () => {
  test('deletes the record and its polyline, even before it was loaded', async () => {
    const { stores, services } = await openInstall();
    await stores.routes.save(buildRoute());

    await (await openWithoutRoutes(services)).routes.remove('route-1');

    expect(services.storage.entries.size).toBe(0);
  });

  test('a removed record that is saved again gets its polyline back', async () => {
    const { stores } = await openInstall();
    await stores.routes.save(buildRoute());
    await stores.routes.remove('route-1');

    await stores.routes.save(buildRoute());

    expect(await stores.routes.loadPolyline('route-1')).toBe(buildRoute().polyline);
  });
});

describe('loading', () => {
  async function createServicesWithRoutes(count) {
    const { stores, services } = await openInstall();
    await stores.routes.restore(buildDatedRoutes(count));
    return services;
  }

  test('reads the newest records first and stops at the target count', async () => {
    const { routes } = await openWithoutRoutes(await createServicesWithRoutes(9));

    await routes.load(2);

    expect(listIds(routes)).toEqual(['id-8', 'id-7']);
  });

  test('keeps the order across batches', async () => {
    const { routes } = await openTestStores(await createServicesWithRoutes(450));

    expect(listIds(routes)).toEqual(Array.from({ length: 450 }, (_, index) => `id-${449 - index}`));
  });

  test('continues after a failed read', async () => {
    const services = await createServicesWithRoutes(3);
    const { routes } = await openWithoutRoutes(services);
    services.storage.getMany.mockRejectedValueOnce(new Error('I/O error'));
    await expect(routes.load()).rejects.toThrow('I/O error');

    await routes.load();

    expect(listIds(routes)).toHaveLength(3);
  });

  test('a reset during a read hides no record', async () => {
    const services = await createServicesWithRoutes(3);
    const { storage } = services;
    const { routes } = await openWithoutRoutes(services);
    await routes.load(1);
    const read = storage.getMany.getMockImplementation();
    storage.getMany.mockImplementationOnce(keys => {
      routes.reset([...storage.entries.keys()]);
      return read(keys);
    });

    await routes.load();

    expect(listIds(routes)).toEqual(['id-2', 'id-1', 'id-0']);
  });
});

describe('unreadable values', () => {
  test('do not count towards the target', async () => {
    const { stores, services } = await openInstall([['route:2099:damaged', '{']]);
    await stores.routes.save(buildRoute());
    const { routes } = await openWithoutRoutes(services);

    await routes.load(1);

    expect(listIds(routes)).toEqual(['route-1']);
  });

  test('include a value whose id disagrees with its key', async () => {
    const value = JSON.stringify({ schemaVersion: 1, ...buildRoute({ id: 'route' }) });

    const { stores } = await openInstall([[ROUTE_KEY, value]]);

    expect(stores.routes.store.getState().unreadableKeys).toEqual([ROUTE_KEY]);
  });

  test('stay beside a new record with the same id, even if never loaded', async () => {
    const services = createStoreServices([[ROUTE_KEY, '{']]);

    await (await openWithoutRoutes(services)).routes.save(buildRoute());

    expect(services.storage.entries.get(ROUTE_KEY)).toBe('{');
    expect(listIds((await openTestStores(services)).routes)).toEqual(['route-1']);
  });

  test('a damaged polyline survives an edit of its record', async () => {
    const { stores, storage } = await openInstall();
    await stores.routes.save(buildRoute());
    storage.entries.set(POLYLINE_KEY, '{"polyline":"ruv');
    const polyline = await stores.routes.loadPolyline('route-1');

    await stores.routes.save(buildRoute({ name: 'Dutra', polyline }));

    expect(storage.entries.get(POLYLINE_KEY)).toBe('{"polyline":"ruv');
  });
});
