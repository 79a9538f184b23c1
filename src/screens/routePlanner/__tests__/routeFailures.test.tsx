/** The planner over the real HTTP client, with `fetch` mocked. */
import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createHttpRoutingService } from '../../../services/httpRouting';
import { press } from '../../../testing/renderApp';
import {
  advanceTime,
  calculateRoute,
  createPlannerServices,
  listPointLabels,
  openOriginSearch,
  planEnds,
  RIO,
  ROUTE_RESPONSE,
  searchPlaces,
} from './plannerSteps';

const END_LABELS = ['Origin: São Paulo, SP', 'Destination: Rio de Janeiro, RJ'];
const BROKEN_TEXT = /NaN|Infinity|undefined|\[object|Something went wrong/;
const FUZZ_TIMEOUT_MS = 120_000;

const httpRouting = createHttpRoutingService('https://routing.test');
const queryButton = name => screen.queryByRole('button', { name });
let fetchMock;

beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network failed'));
});

afterEach(() => fetchMock.mockRestore());

function mockResponse(status, body = '') {
  fetchMock.mockResolvedValue({ status, text: async () => body });
}

const mockRoute = fields => mockResponse(200, JSON.stringify({ ...ROUTE_RESPONSE, ...fields }));

function planOverHttp() {
  const services = createPlannerServices();
  services.routing.calculateRoute.mockImplementation(httpRouting.calculateRoute);
  return planEnds(services);
}

function expectFailure(title) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(listPointLabels()).toEqual(END_LABELS);
  expect(queryButton('Type the distance instead')).toBeOnTheScreen();
  expect(queryButton(/Save route|Use in calculation/)).toBeNull();
}

test('gives up after 15 s', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await planOverHttp();

  await calculateRoute();
  await advanceTime(14_990);
  expect(queryButton('Calculating the route…')).toBeOnTheScreen();
  await advanceTime(20);

  expectFailure('Could not calculate route');
});

test('reports a network error', async () => {
  await planOverHttp();

  await calculateRoute();

  expectFailure('Could not calculate route');
});

test.each([
  [500, 'Could not calculate route'],
  [503, 'Could not calculate route'],
  [429, 'Could not calculate route'],
  [204, 'No road route between these points'],
])('reports status %i as "%s"', async (status, title) => {
  mockResponse(status);
  await planOverHttp();

  await calculateRoute();

  expectFailure(title);
});

test('asks for the distance of a route under 1 km', async () => {
  mockRoute({ distanceKm: 0.4 });
  await planOverHttp();

  await calculateRoute();

  expectFailure('This route is under 1 km');
});

test('refuses a route over 10,000 km', async () => {
  mockRoute({ distanceKm: 10_000.1 });
  await planOverHttp();

  await calculateRoute();

  expect(screen.getByText(/^The distance must be from 1 km to 10.000 km/)).toBeOnTheScreen();
  expect(queryButton(/Save route|Use in calculation/)).toBeNull();
});

test('a successful retry replaces the failure', async () => {
  await planOverHttp();
  await calculateRoute();

  mockRoute({});
  await calculateRoute();

  expect(screen.getByText('432,5 km')).toBeOnTheScreen();
  expect(screen.queryByText('Could not calculate route')).toBeNull();
});

test('offline, shows the banner and disables Calculate', async () => {
  const { connectivity } = await planEnds();

  act(() => connectivity.setOnline(false));

  expectFailure('Route needs a connection; enter distance manually');
  expect(queryButton('Calculate route')).toBeDisabled();
});

test('enables Calculate when the connection returns', async () => {
  const { connectivity } = await planEnds();

  act(() => connectivity.setOnline(false));
  act(() => connectivity.setOnline(true));

  expect(queryButton('Calculate route')).toBeEnabled();
});

/** Truncated JSON, any JSON, and `validValue` with the value of one of its fields replaced. */
function createMalformedBodies(validValue) {
  const json = JSON.stringify(validValue);
  const fields = json.match(/"\w+":("[^"]*"|[-\d.]+)/g);
  const edgeValues = ['null', '""', '"Rio"', '0', '-1', '1e999', '1e308', '1e-320', '[]', '{}'];
  const replacedField = fc
    .tuple(fc.constantFrom(...fields), fc.constantFrom(...edgeValues))
    .map(([field, value]) => json.replace(field, () => `${field.split(':')[0]}:${value}`));
  const truncatedJson = fc.nat(json.length - 1).map(length => json.slice(0, length));
  const body = fc.oneof({ arbitrary: replacedField, weight: 6 }, truncatedJson, fc.json());
  return fc.sample(body, { seed: 4, numRuns: 50 });
}

test(
  'a malformed route never crashes the planner or shows NaN',
  async () => {
    const plaza = { name: 'Arujá', road: 'BR-116', pricePerAxle: 4.5, tariffDate: '2026-09-01' };
    const tolls = { plazas: [plaza], statesWithoutData: ['AM'], crossedStatesWithoutData: [] };
    await planOverHttp();

    for (const body of createMalformedBodies({ ...ROUTE_RESPONSE, tolls })) {
      mockResponse(200, body);
      await calculateRoute();

      expect(screen.queryByText(BROKEN_TEXT)).toBeNull();
      expect(screen.getByText(/Could not calculate|This route is|of driving/)).toBeOnTheScreen();
      await press('Swap origin and destination');
    }
  },
  FUZZ_TIMEOUT_MS,
);

test(
  'malformed suggestions never crash the search or show NaN',
  async () => {
    const { routing } = await openOriginSearch();
    routing.searchPlaces.mockImplementation(httpRouting.searchPlaces);

    for (const [index, body] of createMalformedBodies([RIO]).entries()) {
      mockResponse(200, body);
      await searchPlaces(`query ${index}`);

      expect(screen.queryByText(BROKEN_TEXT)).toBeNull();
      expect(screen.getByText(/Could not search|No place found|^Rio/)).toBeOnTheScreen();
    }
  },
  FUZZ_TIMEOUT_MS,
);
