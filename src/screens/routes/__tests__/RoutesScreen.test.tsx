import { act, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../testing/records';
import { press, renderApp } from '../../../testing/renderApp';

async function openRoutes(routes = [buildRoute({ name: 'Dutra' })]) {
  const services = await renderApp({ seed: stores => stores.routes.restore(routes) });
  await press('Routes');
  return services;
}

/** The button ignores touches until a swipe reveals it, which the browser tests cover. */
function pressSwipeAction(label) {
  return act(async () => screen.UNSAFE_getByProps({ 'aria-label': label }).props.onPress());
}

test('an empty list leads to the planner', async () => {
  await openRoutes([]);
  expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();

  await press('New route');

  expect(screen.getByRole('heading', { name: 'Route planner' })).toBeOnTheScreen();
});

test('a row shows the name, the ends, the distance and the stops', async () => {
  await openRoutes();

  expect(screen.getByRole('button', { name: /^Dutra/ })).toHaveTextContent(
    /São Paulo, SP → Rio de Janeiro, RJ.*439 km.*6 h 50 min · 1 stop$/,
  );
});

test('reads no polyline', async () => {
  const { storage } = await openRoutes();

  expect(storage.getMany.mock.calls.flat(2)).toEqual([expect.stringMatching(/^route:/)]);
});

test('a failed read can be tried again', async () => {
  const { storage } = await renderApp({ seed: stores => stores.routes.restore([buildRoute()]) });
  storage.getMany.mockRejectedValueOnce(new Error('I/O error'));

  await press('Routes');
  await press('Try again');

  expect(screen.getByText('439 km')).toBeOnTheScreen();
});

test('deletes a route and its polyline after a confirmation', async () => {
  const { storage } = await openRoutes();

  await pressSwipeAction('Delete Dutra');
  await press('Delete');

  expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();
  expect(storage.entries.size).toBe(0);
});

test('cancelling the confirmation keeps the route', async () => {
  await openRoutes();

  await pressSwipeAction('Delete Dutra');
  await press('Cancel');

  expect(screen.getByText('Dutra')).toBeOnTheScreen();
});

test('a failed deletion keeps the route and says so', async () => {
  const { storage } = await openRoutes();
  storage.removeMany.mockRejectedValueOnce(new Error('I/O error'));

  await pressSwipeAction('Delete Dutra');
  await press('Delete');

  expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Dutra')).toBeOnTheScreen();
});
