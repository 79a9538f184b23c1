import polyline from '@mapbox/polyline';
import { createPoints, createWorkspace } from '../../testing/testNetwork';

const METERS_PER_DEGREE = 111_200;

/** Writes one way per segment, so that every vertex is a node of the graph. */
function createRoadsXml(roads) {
  const positions = roads.flat();
  const nodes = positions.map(
    ({ lat, lon }, index) => `<node id="${index + 1}" lat="${lat}" lon="${lon}"/>`,
  );
  const ways = roads.flatMap(road =>
    road.slice(1).map(position => {
      const id = positions.indexOf(position) + 1;
      return `<way id="${id}"><nd ref="${id - 1}"/><nd ref="${id}"/><tag k="highway" v="primary"/></way>`;
    }),
  );
  return `<?xml version="1.0"?><osm version="0.6">${nodes.join('')}${ways.join('')}</osm>`;
}

function createPosition(northMeters, eastMeters) {
  return { lat: -1 + northMeters / METERS_PER_DEGREE, lon: -48 + eastMeters / METERS_PER_DEGREE };
}

/** 10 km east in 100 steps, each 100 m long and swinging 40 m north or south. */
const mainRoad = Array.from({ length: 101 }, (_, step) =>
  createPosition((step % 2) * 40, step * 100),
);
const yardRoad = [createPosition(200, 5_000), createPosition(200, 5_100)];
const islandRoad = [createPosition(-5_000, 5_000), createPosition(-5_000, 6_000)];

let workspace;
let server;

beforeAll(async () => {
  workspace = await createWorkspace({
    'roads.osm': createRoadsXml([mainRoad, yardRoad, islandRoad]),
  });
  await workspace.buildGeodata();
  server = await workspace.startServer();
});

afterAll(() => workspace.dispose());

it('drops bends under 50 m from the polyline', async () => {
  const { body } = await server.postRoute(createPoints(mainRoad[0], mainRoad[100]));
  expect(polyline.decode(body.polyline)).toHaveLength(2);
});

it('measures the distance along every bend', async () => {
  const { body } = await server.postRoute(createPoints(mainRoad[0], mainRoad[100]));
  expect(body.distanceKm).toBe(10.8);
});

it('reaches a disconnected yard from the road beside it', async () => {
  const { body } = await server.postRoute(createPoints(mainRoad[0], yardRoad[0]));
  expect(body.accessDistanceKm).toBe(0.2);
});

it('does not cross the water to an island 5 km from the road', async () => {
  const response = await server.postRoute(createPoints(mainRoad[0], islandRoad[0]));
  expect(response.status).toBe(204);
});
