import { act, screen } from '@testing-library/react-native';
import { fillInput, press } from '../../../testing/renderApp';
import {
  advanceTime,
  createPlannerServices,
  listPointLabels,
  openOriginSearch,
  pickPlace,
  planEnds,
  RESENDE,
  RIO,
  SAO_PAULO,
  SEARCH_LABEL,
  searchPlaces,
} from './plannerSteps';

const queryButton = name => screen.queryByRole('button', { name });

test('does not search for fewer than 3 characters', async () => {
  const { routing } = await openOriginSearch();

  await searchPlaces(' Ri ');

  expect(routing.searchPlaces).not.toHaveBeenCalled();
});

test('searches once, 300 ms after the last keystroke', async () => {
  const { routing } = await openOriginSearch();

  await fillInput(SEARCH_LABEL, 'Res');
  await advanceTime(299);
  await fillInput(SEARCH_LABEL, 'Rese');
  await advanceTime(299);
  expect(routing.searchPlaces).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(routing.searchPlaces.mock.calls.map(([query]) => query)).toEqual(['Rese']);
});

test('shows progress until the response arrives', async () => {
  const { routing } = await openOriginSearch();
  routing.searchPlaces.mockReturnValue(new Promise(() => {}));

  await searchPlaces('Rio');

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

test('a late response never replaces a newer one', async () => {
  const { routing } = await openOriginSearch();
  let resolveFirstSearch;
  routing.searchPlaces.mockReturnValueOnce(new Promise(resolve => (resolveFirstSearch = resolve)));

  await searchPlaces('Rio');
  await searchPlaces('Res');
  await act(async () => resolveFirstSearch({ status: 'ok', value: [RIO] }));
  await advanceTime(1);

  expect(queryButton(RESENDE.label)).toBeOnTheScreen();
  expect(queryButton(RIO.label)).toBeNull();
});

test('says when nothing matches', async () => {
  await openOriginSearch();

  await searchPlaces('Atlantis');

  expect(screen.getByText('No place found')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  const { routing } = await openOriginSearch();
  routing.searchPlaces.mockResolvedValueOnce({ status: 'failed', failure: 'network' });

  await searchPlaces('Rio');
  expect(screen.getByText('Could not search')).toBeOnTheScreen();
  await press('Try again');
  await advanceTime(1);

  expect(queryButton(RIO.label)).toBeOnTheScreen();
});

test('does not search while offline, and says why', async () => {
  const { routing, connectivity } = await openOriginSearch();
  act(() => connectivity.setOnline(false));

  await searchPlaces('Rio');

  expect(screen.getByText('Searching for places needs a connection.')).toBeOnTheScreen();
  expect(routing.searchPlaces).not.toHaveBeenCalled();
});

test('picking the origin moves straight on to the destination', async () => {
  await openOriginSearch();

  await pickPlace(SAO_PAULO.label);

  expect(screen.getByRole('heading', { name: 'Destination' })).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('text that was not picked stays in its row, with a message', async () => {
  await planEnds();

  await press(/^Destination/);
  await searchPlaces('Resend');
  await press('Close');

  expect(listPointLabels()[1]).toBe('Destination: Resend. Pick a place from the list');
});

test('text that was not picked blocks routing and reopens its search', async () => {
  const { routing } = await planEnds();
  await press(/^Destination/);
  await searchPlaces('Resend');
  await press('Close');

  await press('Calculate route');

  expect(routing.calculateRoute).not.toHaveBeenCalled();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Resend');
});

test('closing the search unchanged keeps the picked place', async () => {
  await planEnds();

  await press(/^Origin/);
  await press('Close');

  expect(listPointLabels()[0]).toBe('Origin: São Paulo, SP');
});

test('closing the search of a new stop with no text adds no stop', async () => {
  await planEnds();

  await press('Add stop');
  await press('Close');

  expect(listPointLabels()).toHaveLength(2);
});

test('offers recently used places before typing, after a restart too', async () => {
  const services = await planEnds();
  screen.unmount();

  await openOriginSearch(services);

  const names = screen.getAllByText(/, (SP|RJ)$/).map(element => element.props.children);
  expect(names).toEqual([RIO.label, SAO_PAULO.label]);
});

test('a failed write of the recent places does not disturb the user', async () => {
  const services = createPlannerServices();
  services.storage.setMany.mockRejectedValue(new Error('disk full'));

  await planEnds(services);

  expect(listPointLabels()).toEqual(['Origin: São Paulo, SP', 'Destination: Rio de Janeiro, RJ']);
  expect(screen.queryByText(/Could not save/)).toBeNull();
});
