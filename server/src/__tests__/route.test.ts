import polyline from '@mapbox/polyline';
import { routeResponseSchema } from '../../../src/domain/routingApi';
import { createPoints, createWorkspace, TOWNS } from '../../testing/testNetwork';

const { saoPaulo, taubate, rioDeJaneiro, campinas, santos, tremembe } = TOWNS;
const TREMEMBE_GAP_KM = 4.66;

let workspace;
let server;

beforeAll(async () => {
  workspace = await createWorkspace();
  await workspace.buildGeodata();
  server = await workspace.startServer();
});

afterAll(() => workspace.dispose());

async function getRoute(...points) {
  const response = await server.postRoute(createPoints(...points));
  return routeResponseSchema.parse(response.body);
}

function asDetour(point) {
  return { ...point, kind: 'detour' };
}

describe('distance and duration', () => {
  it('follows the road between two towns', async () => {
    expect(await getRoute(saoPaulo, rioDeJaneiro)).toMatchObject({
      distanceKm: 397.4,
      accessDistanceKm: 0,
    });
  });

  it('caps the speed at 90 km/h on a 110 km/h road', async () => {
    const { distanceKm, durationMin } = await getRoute(saoPaulo, campinas);
    expect(durationMin).toBe(Math.round((distanceKm / 90) * 60));
  });

  it('adds up the legs around a stop', async () => {
    const firstLeg = await getRoute(saoPaulo, santos);
    const secondLeg = await getRoute(santos, taubate);
    const route = await getRoute(saoPaulo, santos, taubate);
    expect(route.distanceKm).toBeCloseTo(firstLeg.distanceKm + secondLeg.distanceKm, 0);
  });

  it('passes through a detour', async () => {
    const routeWithStop = await getRoute(saoPaulo, campinas, taubate);
    const route = await getRoute(saoPaulo, asDetour(campinas), taubate);
    expect(route.distanceKm).toBe(routeWithStop.distanceKm);
  });

  it('turns around at a detour on a dead-end road', async () => {
    const oneWay = await getRoute(saoPaulo, santos);
    const route = await getRoute(saoPaulo, asDetour(santos), saoPaulo);
    expect(route.distanceKm).toBeCloseTo(2 * oneWay.distanceKm, 0);
  });

  it('accepts 8 stops and 5 detours', async () => {
    const stops = Array(4).fill([rioDeJaneiro, saoPaulo]).flat();
    const route = await getRoute(saoPaulo, ...stops, ...Array(5).fill(asDetour(taubate)), taubate);
    expect(route.distanceKm).toBeCloseTo(8 * 397.4 + 128, -1);
  });

  it('gives 0 km from a town to itself', async () => {
    expect(await getRoute(saoPaulo, saoPaulo)).toMatchObject({ distanceKm: 0, durationMin: 0 });
  });
});

describe('a point off the network', () => {
  it.each([
    ['an origin', [tremembe, rioDeJaneiro], 1],
    ['a destination', [saoPaulo, tremembe], 1],
    ['a stop', [saoPaulo, tremembe, rioDeJaneiro], 2],
    ['a detour', [saoPaulo, asDetour(tremembe), rioDeJaneiro], 0],
  ])('reports the access distance of %s', async (_, points, tripCount) => {
    const route = await getRoute(...points);
    expect(route.accessDistanceKm).toBeCloseTo(TREMEMBE_GAP_KM * 1.3 * tripCount, 1);
  });

  it('includes the access distance in the total', async () => {
    const route = await getRoute(saoPaulo, tremembe, rioDeJaneiro);
    expect(route.distanceKm - route.accessDistanceKm).toBeCloseTo(397.4, 0);
  });

  it.each([
    ['an origin', [tremembe, rioDeJaneiro]],
    ['a destination', [saoPaulo, tremembe]],
    ['a stop', [saoPaulo, tremembe, rioDeJaneiro]],
    ['a detour', [saoPaulo, asDetour(tremembe), rioDeJaneiro]],
  ])('draws the polyline to %s', async (_, points) => {
    const route = await getRoute(...points);
    expect(polyline.decode(route.polyline)).toContainEqual([tremembe.lat, tremembe.lon]);
  });

  it.each([
    [19.8, 200],
    [20.2, 204],
  ])('answers a gap of %d km with %d', async (gapKm, expectedStatus) => {
    const point = { ...campinas, lat: campinas.lat + gapKm / 111.2 };
    const response = await server.postRoute(createPoints(saoPaulo, point));
    expect(response.status).toBe(expectedStatus);
  });
});

describe('no route', () => {
  it.each([
    ['an island', [saoPaulo, TOWNS.fernandoDeNoronha]],
    ['a destination far from any road', [saoPaulo, TOWNS.cunha]],
    ['a detour far from any road', [saoPaulo, asDetour(TOWNS.cunha), rioDeJaneiro]],
    ['the pole', [saoPaulo, { lat: 90, lon: 180 }]],
  ])('gives 204 for %s', async (_, points) => {
    const response = await server.postRoute(createPoints(...points));
    expect(response).toEqual({ status: 204, body: undefined });
  });
});

describe('an invalid request', () => {
  it.each([
    ['points: ', undefined],
    ['points.1.lat: ', createPoints(saoPaulo, { lat: 91, lon: 0 })],
    ['points.1.lon: ', createPoints(saoPaulo, { lat: -23, lon: '-46' })],
    ['points.1.kind: ', createPoints(saoPaulo, { ...taubate, kind: 'pause' }, santos)],
    ['exactly one origin', createPoints(saoPaulo, santos).reverse()],
    ['at most 8 stops', createPoints(saoPaulo, ...Array(9).fill(taubate), santos)],
    ['at most 5 detours', createPoints(saoPaulo, ...Array(6).fill(asDetour(taubate)), santos)],
  ])('gives 400 with "%s"', async (expectedMessage, points) => {
    expect(await server.postRoute(points)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });

  it('gives 400 for malformed JSON', async () => {
    expect((await server.sendRequest('POST', '/route', '{"points":')).status).toBe(400);
  });

  it('gives 413 for a body over 16 KiB', async () => {
    expect((await server.postRoute('x'.repeat(17_000))).status).toBe(413);
  });
});

describe('tolls', () => {
  async function getPlazaNames(...points) {
    return (await getRoute(...points)).tolls.plazas.map(plaza => plaza.name);
  }

  it('lists the main-line plazas in travel order', async () => {
    expect(await getPlazaNames(rioDeJaneiro, saoPaulo)).toEqual([
      'Itatiaia',
      'Moreira César',
      'Arujá',
    ]);
  });

  it('gives the price and tariff date of a plaza', async () => {
    expect((await getRoute(saoPaulo, taubate)).tolls.plazas).toEqual([
      { name: 'Arujá', road: 'BR-116', pricePerAxle: 4.5, tariffDate: '2026-09-01' },
    ]);
  });

  it('keeps an unknown price null', async () => {
    expect((await getRoute(saoPaulo, campinas)).tolls.plazas).toEqual([
      { name: 'Valinhos', road: null, pricePerAxle: null, tariffDate: null },
    ]);
  });

  it('charges a one-way plaza in its direction only', async () => {
    expect(await getPlazaNames(saoPaulo, santos)).toEqual(['Riacho Grande']);
    expect(await getPlazaNames(santos, saoPaulo)).toEqual([]);
  });

  it('charges both passes of a round trip', async () => {
    expect(await getPlazaNames(saoPaulo, taubate, saoPaulo)).toEqual(['Arujá', 'Arujá']);
  });

  it('lists every state that has no plaza', async () => {
    const { statesWithoutData } = (await getRoute(saoPaulo, taubate)).tolls;
    expect(statesWithoutData).toHaveLength(25);
    expect(statesWithoutData.filter(state => ['SP', 'RJ'].includes(state))).toEqual([]);
  });

  it.each([
    [[], rioDeJaneiro],
    [['MG'], TOWNS.juizDeFora],
  ])('reports %j as crossed without data', async (expectedStates, destination) => {
    const { tolls } = await getRoute(saoPaulo, destination);
    expect(tolls.crossedStatesWithoutData).toEqual(expectedStates);
  });
});
