import { act, screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildRoute, buildRouteCalculation } from '../../../testing/records';
import { fillInput, press } from '../../../testing/renderApp';
import {
  advanceTime,
  calculateRoute,
  getMapProps,
  listPointLabels,
  openSavedRoute,
  planEnds,
  ROUTE_RESPONSE,
} from './plannerSteps';

const queryButton = name => screen.queryByRole('button', { name });

/** Reads the routes from storage, as a restart would. */
async function readRoutes(services) {
  const { routes } = await openTestStores(services);
  const { records } = routes.store.getState();
  return Promise.all(
    records.map(async record => ({ ...record, polyline: await routes.loadPolyline(record.id) })),
  );
}

async function saveRoute() {
  await press('Save route');
  await press('Save');
}

async function calculateTripBack() {
  await press('Swap origin and destination');
  await calculateRoute();
}

async function chooseMenuAction(name) {
  await press('More actions');
  await press(name);
}

test('saves the result under a suggested name', async () => {
  const services = await planEnds();
  await calculateRoute();

  await saveRoute();

  expect(await readRoutes(services)).toMatchObject([
    { ...ROUTE_RESPONSE, name: 'São Paulo → Rio de Janeiro' },
  ]);
  expect(queryButton('Save route')).toBeNull();
});

test('a failed write keeps the typed name and the route, and can be retried', async () => {
  const services = await planEnds();
  await calculateRoute();
  await press('Save route');
  await fillInput('Route name', 'Dutra');
  services.storage.setMany.mockRejectedValueOnce(new Error('disk full'));

  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Dutra');
  await press('Save');

  expect(await readRoutes(services)).toMatchObject([{ name: 'Dutra', distanceKm: 432.5 }]);
});

test('a saved route stays usable offline, with its map', async () => {
  const { connectivity, routing } = await openSavedRoute();

  act(() => connectivity.setOnline(false));

  expect(getMapProps().polyline).toBe(buildRoute().polyline);
  expect(queryButton('Use in calculation')).toBeEnabled();
  expect(routing.calculateRoute).not.toHaveBeenCalled();
});

test('editing a saved route hides its stored distance', async () => {
  await openSavedRoute();

  await press('Remove Stop 1');

  expect(screen.queryByText('439 km')).toBeNull();
  expect(queryButton('Use in calculation')).toBeNull();
});

test('saving an edited route replaces it, and a suggested name follows the points', async () => {
  const services = await openSavedRoute();
  await calculateTripBack();

  await saveRoute();

  expect(await readRoutes(services)).toMatchObject([
    { ...ROUTE_RESPONSE, id: 'route-1', name: 'Rio de Janeiro → São Paulo' },
  ]);
});

test('an edited route keeps a name that the user typed', async () => {
  await openSavedRoute({ name: 'Dutra' });
  await calculateTripBack();

  await press('Save route');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Dutra');
});

test('saving as a new route keeps the original', async () => {
  const services = await openSavedRoute();
  await calculateTripBack();

  await chooseMenuAction('Save as a new route');
  await press('Save');

  const routes = await readRoutes(services);
  expect(routes).toHaveLength(2);
  expect(routes).toContainEqual(buildRoute());
});

test('renaming stores the name and none of the unsaved edits', async () => {
  const services = await openSavedRoute();
  await calculateTripBack();

  await chooseMenuAction('Rename');
  await fillInput('Route name', 'Dutra');
  await press('Save');

  expect(await readRoutes(services)).toEqual([
    buildRoute({ name: 'Dutra', updatedAt: expect.any(String) }),
  ]);
});

test('calculating a saved route again offers to save the new result', async () => {
  await openSavedRoute({ computedAt: '2026-01-01T12:00:00.000Z' });

  await chooseMenuAction(/^Calculate again/);
  await advanceTime(1);

  expect(screen.getByText('432,5 km')).toBeOnTheScreen();
  expect(queryButton('Save route')).toBeOnTheScreen();
});

test('deleting from the planner returns to the list, even with unsaved edits', async () => {
  await openSavedRoute();
  await press('Remove Stop 1');

  await chooseMenuAction('Delete route');
  await press('Delete');

  expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();
});

test('editing and deleting a route leave a calculation made with it unchanged', async () => {
  const services = await openSavedRoute();
  await (await openTestStores(services)).calculations.restore([buildRouteCalculation()]);
  const listCalculationEntries = () =>
    [...services.storage.entries].filter(([key]) => key.includes('calculation:'));
  const expected = listCalculationEntries();

  await calculateTripBack();
  await saveRoute();
  await chooseMenuAction('Delete route');
  await press('Delete');

  expect(expected).toHaveLength(2);
  expect(listCalculationEntries()).toEqual(expected);
});

test('leaving with unsaved points asks first, and staying keeps them', async () => {
  await planEnds();

  await press('Back');
  await press('Stay here');

  expect(listPointLabels()).toEqual(['Origin: São Paulo, SP', 'Destination: Rio de Janeiro, RJ']);
});

test('leaving after saving does not ask', async () => {
  await planEnds();
  await calculateRoute();
  await saveRoute();

  await press('Back');

  expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
});
