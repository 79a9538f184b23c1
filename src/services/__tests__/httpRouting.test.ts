import fc from 'fast-check';
import { createHttpRoutingService, REQUEST_TIMEOUT_MS } from '../httpRouting';

const SEED = 5867;
const PLACE = { label: 'Campinas, SP', lat: -22.9056, lon: -47.0608 };
const POINTS = [
  { kind: 'origin', lat: -22.9056, lon: -47.0608 },
  { kind: 'destination', lat: -23.9535, lon: -46.335 },
];
const ROUTE = { distanceKm: 172.4, durationMin: 165, polyline: '_p~iF~ps|U', accessDistanceKm: 0 };

const service = createHttpRoutingService('https://routing.test');
let fetchMock;

function mockResponse(body, status = 200) {
  fetchMock.mockImplementation(async () => new Response(body, { status }));
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

function mockPendingResponse() {
  fetchMock.mockImplementation((_url, { signal }) => rejectOnAbort(signal));
}

function createFailure(failure) {
  return { status: 'failed', failure };
}

beforeEach(() => {
  fetchMock = jest.spyOn(global, 'fetch');
  mockResponse('[]');
});

afterEach(() => {
  fetchMock.mockRestore();
  jest.useRealTimers();
});

describe('searchPlaces', () => {
  test('returns the suggestions', async () => {
    mockResponse(JSON.stringify([PLACE]));
    expect(await service.searchPlaces('campinas')).toEqual({ status: 'ok', value: [PLACE] });
  });

  test.each([
    ['escapes the query', 'São&q=#+', 'S%C3%A3o%26q%3D%23%2B'],
    ['drops a lone surrogate', 'santos\uD83D', 'santos'],
    ["truncates the query to the backend's limit", 'a'.repeat(300), 'a'.repeat(200)],
  ])('%s', async (_title, query, expectedParameter) => {
    await service.searchPlaces(query);
    expect(fetchMock.mock.calls[0][0]).toBe(`https://routing.test/geocode?q=${expectedParameter}`);
  });

  test.each(['/api', '/api/'])('accepts the relative baseUrl %s', async baseUrl => {
    await createHttpRoutingService(baseUrl).searchPlaces('santos');
    expect(fetchMock.mock.calls[0][0]).toBe('/api/geocode?q=santos');
  });

  test('rejects a suggestion with a malformed coordinate', () => {
    const malformedCoordinate = fc.oneof(
      fc.jsonValue().filter(value => typeof value !== 'number'),
      fc.double({ min: 181 }),
      fc.double({ max: -181 }),
    );
    const property = fc.asyncProperty(
      fc.constantFrom('lat', 'lon'),
      malformedCoordinate,
      async (field, value) => {
        mockResponse(JSON.stringify([PLACE, { ...PLACE, [field]: value }]));
        expect(await service.searchPlaces('santos')).toEqual(createFailure('invalidResponse'));
      },
    );
    return fc.assert(property, { seed: SEED });
  });
});

describe('calculateRoute', () => {
  test('returns the route', async () => {
    mockResponse(JSON.stringify(ROUTE));
    expect(await service.calculateRoute(POINTS)).toEqual({ status: 'ok', value: ROUTE });
  });

  test('posts only the kind and coordinates of each point', async () => {
    await service.calculateRoute(POINTS.map(point => ({ ...point, id: 'a', label: 'Cliente' })));
    expect(fetchMock).toHaveBeenCalledWith(
      'https://routing.test/route',
      expect.objectContaining({
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ points: POINTS }),
      }),
    );
  });

  test('maps status 204 to noRoute', async () => {
    mockResponse(null, 204);
    expect(await service.calculateRoute(POINTS)).toEqual(createFailure('noRoute'));
  });

  test('rejects a route with a missing or malformed field', () => {
    const malformedValue = fc.oneof(
      fc.constantFrom(undefined, null, '', '1,5'),
      fc.double({ max: -0.1 }),
      fc.array(fc.jsonValue()),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(ROUTE)),
      malformedValue,
      async (field, value) => {
        mockResponse(JSON.stringify({ ...ROUTE, [field]: value }));
        expect(await service.calculateRoute(POINTS)).toEqual(createFailure('invalidResponse'));
      },
    );
    return fc.assert(property, { seed: SEED });
  });

  test('rejects a truncated body, arbitrary JSON and arbitrary text', () => {
    const routeJson = JSON.stringify(ROUTE);
    const truncatedBody = fc.nat(routeJson.length - 1).map(length => routeJson.slice(0, length));
    const property = fc.asyncProperty(
      fc.oneof(truncatedBody, fc.json(), fc.string()),
      async body => {
        mockResponse(body);
        expect(await service.calculateRoute(POINTS)).toEqual(createFailure('invalidResponse'));
      },
    );
    return fc.assert(property, { seed: SEED });
  });
});

describe.each([
  ['searchPlaces', signal => service.searchPlaces('santos', signal)],
  ['calculateRoute', signal => service.calculateRoute(POINTS, signal)],
])('%s failures', (_methodName, callMethod) => {
  test.each([400, 404, 429, 500, 502, 503])('maps status %i to server', async statusCode => {
    mockResponse('{}', statusCode);
    expect(await callMethod()).toEqual(createFailure('server'));
  });

  test('maps a rejected fetch to network', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    expect(await callMethod()).toEqual(createFailure('network'));
  });

  test("maps a captive portal's page to invalidResponse", async () => {
    mockResponse('<html>Wi-Fi</html>');
    expect(await callMethod()).toEqual(createFailure('invalidResponse'));
  });

  test('times out after exactly 15 s', async () => {
    jest.useFakeTimers();
    mockPendingResponse();
    const onResult = jest.fn();
    callMethod().then(onResult);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(createFailure('timeout'));
  });

  test('times out while reading the body', async () => {
    jest.useFakeTimers();
    fetchMock.mockImplementation(async (_url, { signal }) => ({
      status: 200,
      text: () => rejectOnAbort(signal),
    }));
    const result = callMethod();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await result).toEqual(createFailure('timeout'));
  });

  test('clears its timer after a response', async () => {
    jest.useFakeTimers();
    fetchMock.mockResolvedValue({ status: 500, text: async () => '' });
    await callMethod();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('aborts the request when the caller aborts', async () => {
    mockPendingResponse();
    const controller = new AbortController();
    const result = callMethod(controller.signal);
    controller.abort();
    expect(await result).toEqual(createFailure('network'));
  });

  test('sends nothing when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await callMethod(controller.signal);
    expect(fetchMock).not.toHaveBeenCalled();
  });
});
