import { act, screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildRoute } from '../../../testing/records';
import { press } from '../../../testing/renderApp';
import { calculateRoute, openSavedRoute, planEnds, ROUTE_RESPONSE } from './plannerSteps';

/** Prices the planner's route and returns the copy of it in the saved calculation. */
async function saveLinkedRoute(services) {
  await press('Use in calculation');
  await press('See result');
  await press('Save');
  const { calculations } = await openTestStores(services);
  const [{ id, route }] = calculations.store.getState().records;
  return { ...route, polyline: await calculations.loadPolyline(id) };
}

test('links an unsaved route as a complete record', async () => {
  const services = await planEnds();
  await calculateRoute();

  const route = await saveLinkedRoute(services);

  expect(route).toMatchObject({ ...ROUTE_RESPONSE, name: 'São Paulo → Rio de Janeiro' });
});

test('links a saved route as it is stored', async () => {
  const services = await openSavedRoute();

  expect(await saveLinkedRoute(services)).toEqual(buildRoute());
});

test('links an edited route under another id than the saved one', async () => {
  const services = await openSavedRoute();
  await press('Remove Stop 1');
  await calculateRoute();

  expect((await saveLinkedRoute(services)).id).not.toBe(buildRoute().id);
});

test('typing the distance instead opens the calculator with no route', async () => {
  const { connectivity } = await planEnds();
  act(() => connectivity.setOnline(false));

  await press('Type the distance instead');

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('');
});

describe('from a calculator with an unsaved linked route', () => {
  async function reopenRoute() {
    const services = await planEnds();
    await calculateRoute();
    await press('Use in calculation');
    await press('View route');
    return services;
  }

  test('the route can still be saved', async () => {
    const services = await reopenRoute();

    await press('Save route');
    await press('Save');

    expect((await openTestStores(services)).routes.store.getState().records).toHaveLength(1);
  });

  test('typing the distance instead unlinks it', async () => {
    const { connectivity } = await reopenRoute();
    await press(/^Swap/);
    act(() => connectivity.setOnline(false));

    await press('Type the distance instead');

    expect(screen.getByLabelText('Distance')).toBeVisible();
  });
});
