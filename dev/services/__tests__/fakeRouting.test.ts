import polyline from '@mapbox/polyline';
import { routeResponseSchema } from '../../../src/domain/routingApi';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/httpRouting';
import { FAKE_PLACES } from '../fakePlaces';
import { createFakeRoutingService, FAKE_DELAY_MS } from '../fakeRouting';

/** Two legs of one degree of latitude, 111.2 km each. */
const POINTS = [
  { kind: 'origin', lat: -10, lon: -50 },
  { kind: 'stop', lat: -11, lon: -50 },
  { kind: 'destination', lat: -10, lon: -50 },
];

const service = createFakeRoutingService(() => 'normal');

async function searchLabels(query) {
  const { value } = await service.searchPlaces(query);
  return value.map(place => place.label);
}

describe('suggestions', () => {
  test('cover all 27 states', () => {
    expect(new Set(FAKE_PLACES.map(place => place.label.slice(-2))).size).toBe(27);
  });

  test.each(['taubate', 'TAUBATÉ', ' tau', 'Taubaté, SP', 'taubate/sp'])(
    'match the query "%s"',
    async query => {
      expect(await searchLabels(query)).toEqual(['Taubaté, SP']);
    },
  );

  test.each(['sa', '???', 'xyz'])('are empty for the query "%s"', async query => {
    expect(await searchLabels(query)).toEqual([]);
  });

  test('are limited to five', async () => {
    expect(await searchLabels('s sp')).toHaveLength(5);
  });
});

describe('route', () => {
  test("satisfies the backend's schema", async () => {
    const { value } = await service.calculateRoute(POINTS);
    expect(routeResponseSchema.parse(value)).toEqual(value);
  });

  test('sums the legs', async () => {
    const { value } = await service.calculateRoute(POINTS);
    expect(value.distanceKm).toBe(222.4);
  });

  test('passes through each point', async () => {
    const { value } = await service.calculateRoute(POINTS);
    expect(polyline.decode(value.polyline)).toEqual(POINTS.map(({ lat, lon }) => [lat, lon]));
  });
});

describe('modes', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['delay', FAKE_DELAY_MS, { status: 'ok' }],
    ['timeout', REQUEST_TIMEOUT_MS, { status: 'failed', failure: 'timeout' }],
  ])('%s resolves after %i ms', async (mode, durationMs, expectedResult) => {
    const onResult = jest.fn();
    const slowService = createFakeRoutingService(() => mode);
    slowService.calculateRoute(POINTS).then(onResult);
    await jest.advanceTimersByTimeAsync(durationMs - 1);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining(expectedResult));
  });

  test.each([
    ['fail', 'server'],
    ['empty', 'noRoute'],
  ])('%s makes a route fail with %s', async (mode, failure) => {
    const result = await createFakeRoutingService(() => mode).calculateRoute(POINTS);
    expect(result).toEqual({ status: 'failed', failure });
  });

  test('empty returns no suggestion', async () => {
    const result = await createFakeRoutingService(() => 'empty').searchPlaces('santos');
    expect(result).toEqual({ status: 'ok', value: [] });
  });

  test('a mode change applies to the next request', async () => {
    const getMode = jest.fn().mockReturnValueOnce('fail').mockReturnValue('normal');
    const recoveringService = createFakeRoutingService(getMode);
    await recoveringService.searchPlaces('santos');
    expect(await recoveringService.searchPlaces('santos')).toMatchObject({ status: 'ok' });
  });

  test('an abort clears the timer', async () => {
    const controller = new AbortController();
    const slowService = createFakeRoutingService(() => 'timeout');
    const result = slowService.calculateRoute(POINTS, controller.signal);
    controller.abort();
    await result;
    expect(jest.getTimerCount()).toBe(0);
  });
});
