import { act, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../testing/records';
import { press } from '../../../testing/renderApp';
import {
  advanceTime,
  calculateRoute,
  createPlannerServices,
  getMapProps,
  listPointLabels,
  openSavedRoute,
  pickPlace,
  planEnds,
  RESENDE,
  RIO,
  ROUTE_RESPONSE,
  SAO_PAULO,
} from './plannerSteps';

const queryButton = name => screen.queryByRole('button', { name });

async function addPoint(buttonName, label) {
  await press(buttonName);
  await pickPlace(label);
}

test('sends the points in travel order', async () => {
  const { routing } = await planEnds();
  await addPoint('Add detour', RESENDE.label);

  await calculateRoute();

  expect(routing.calculateRoute.mock.calls[0][0]).toEqual([
    { kind: 'origin', ...SAO_PAULO },
    { kind: 'detour', ...RESENDE },
    { kind: 'destination', ...RIO },
  ]);
});

test('shows the line, the distance and the driving time', async () => {
  await planEnds();

  await calculateRoute();

  expect(getMapProps().polyline).toBe(ROUTE_RESPONSE.polyline);
  expect(screen.getByText('432,5 km')).toBeOnTheScreen();
  expect(screen.getByText('6 h 40 min of driving')).toBeOnTheScreen();
  expect(screen.queryByText(/is an estimate/)).toBeNull();
});

test('says how much is estimated when the access distance is over 5%', async () => {
  await planEnds(createPlannerServices({ distanceKm: 100, accessDistanceKm: 12.5 }));

  await calculateRoute();

  expect(screen.getByText(/^Of this total, 12,5 km is an estimate/)).toBeOnTheScreen();
});

test('a second tap during a request sends no other', async () => {
  const { routing } = await planEnds();
  routing.calculateRoute.mockReturnValue(new Promise(() => {}));

  await calculateRoute();
  await press('Calculating the route…');

  expect(routing.calculateRoute).toHaveBeenCalledTimes(1);
});

test.each([
  ['swapping the ends', () => press('Swap origin and destination')],
  ['adding a stop', () => addPoint('Add stop', SAO_PAULO.label)],
  ['removing a stop', () => press('Remove Stop 1')],
  ['replacing a place', () => addPoint(/^Origin/, RIO.label)],
  ['moving a point', () => press('Move Stop 1').then(() => press('Move up'))],
])('%s discards the result', async (_name, changePoints) => {
  await planEnds();
  await addPoint('Add stop', RESENDE.label);
  await calculateRoute();

  await changePoints();

  expect(screen.queryByText('432,5 km')).toBeNull();
  expect(getMapProps().polyline).toBeNull();
  expect(queryButton(/Save route|Use in calculation/)).toBeNull();
});

test('ignores a response to points that have changed since', async () => {
  const { routing } = await planEnds();
  let resolveRequest;
  routing.calculateRoute.mockReturnValue(new Promise(resolve => (resolveRequest = resolve)));
  await calculateRoute();

  await press('Swap origin and destination');
  await act(async () => resolveRequest({ status: 'ok', value: ROUTE_RESPONSE }));
  await advanceTime(1);

  expect(screen.queryByText('432,5 km')).toBeNull();
});

test('moves a point without a drag', async () => {
  await openSavedRoute();

  await press('Move Origin');
  await press('Move down');

  expect(listPointLabels()).toEqual([
    'Origin: Taubaté, SP',
    'Stop 1: São Paulo, SP',
    'Destination: Rio de Janeiro, RJ',
  ]);
});

test('allows no ninth stop, and says why', async () => {
  const [origin, stop, destination] = buildRoute().points;

  await openSavedRoute({ points: [origin, ...Array(8).fill(stop), destination] });

  expect(queryButton('Add stop')).toBeDisabled();
  expect(queryButton('Add detour')).toBeEnabled();
  expect(screen.getByText(/The limit is 8 stops/)).toBeOnTheScreen();
});

test('notes the scope of the floor only on a route with stops', async () => {
  await planEnds();
  await addPoint('Add detour', RESENDE.label);
  expect(screen.queryByText(/^The floor binds full loads/)).toBeNull();

  await addPoint('Add stop', SAO_PAULO.label);

  expect(screen.getByText(/^The floor binds full loads/)).toBeOnTheScreen();
});

test('the enlarged map can be panned and zoomed', async () => {
  await openSavedRoute();

  await press('Enlarge the map');

  expect(getMapProps()).toMatchObject({ isInteractive: true, polyline: buildRoute().polyline });
});

test('lists each toll plaza with its price and tariff date, then the sum', async () => {
  const plazas = [
    { name: 'Arujá', road: 'BR-116', pricePerAxle: 4.5, tariffDate: '2026-09-01' },
    { name: 'Valinhos', road: null, pricePerAxle: null, tariffDate: null },
    { name: 'Itatiaia', road: null, pricePerAxle: 14.5, tariffDate: null },
  ];

  await openSavedRoute({ tolls: { plazas, statesWithoutData: [], crossedStatesWithoutData: [] } });

  const texts = screen
    .getAllByText(/Arujá|Valinhos|Itatiaia|R\$|tariff\b|No price/)
    .map(element => element.props.children.replace('\u00a0', ' '));
  expect(texts).toEqual([
    ...['Arujá', 'R$ 4,50', 'BR-116 · tariff of 1 Sep 2026'],
    ...['Valinhos', 'No price'],
    ...['Itatiaia', 'R$ 14,50', 'undated tariff'],
    'R$ 19,00',
  ]);
});

test('shows no toll amount when there is no toll data', async () => {
  await openSavedRoute({ tolls: undefined });

  expect(screen.getByText(/^There is no toll data for this route/)).toBeOnTheScreen();
  expect(screen.queryByText(/R\$/)).toBeNull();
});
