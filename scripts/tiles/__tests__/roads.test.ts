import { rankFederalRoads, rankStateRoads } from '../roads';

function createFederalRoad(overrides) {
  return {
    properties: {
      ref: 'BR-116',
      status: 'Pavimentada',
      surface: 'PAV',
      state_ref: '',
      length_km: 10,
      aadt_2025: 5000,
      ...overrides,
    },
  };
}

test('a planned segment with no road under it is left out', () => {
  expect(rankFederalRoads([createFederalRoad({ status: 'Planejada' })])).toEqual([]);
});

test('a planned segment on a state highway is drawn without its BR number', () => {
  const [road] = rankFederalRoads([
    createFederalRoad({ status: 'Planejada', state_ref: 'SP-330 (DUP)' }),
  ]);

  expect(road.properties.number).toBeNull();
});

test('an unpaved segment of a corridor ranks as unpaved', () => {
  const [road] = rankFederalRoads([createFederalRoad({ surface: 'N_PAV' })]);

  expect(road.properties).toEqual({ rank: 'unpaved', number: 'BR-116' });
});

test('the busiest highways are corridors and the quietest are not', () => {
  const roads = rankFederalRoads(
    Array.from({ length: 40 }, (_, index) =>
      createFederalRoad({ ref: `BR-${100 + index}`, aadt_2025: index }),
    ),
  );

  expect([roads[0].properties.rank, roads[39].properties.rank]).toEqual(['highway', 'corridor']);
});

test('only a dual state highway shows its number', () => {
  const roads = rankStateRoads(
    ['DUP', 'PAV'].map(surface => ({ properties: { ref: 'SP-330', surface } })),
  );

  expect(roads.map(road => road.properties)).toEqual([
    { rank: 'highway', number: 'SP-330' },
    { rank: 'secondary', number: null },
  ]);
});
