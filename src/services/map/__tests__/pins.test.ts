import { createPins, getPinLabels } from '../pins';

const createPoints = (...kinds) => kinds.map(kind => ({ kind }));

test('stops and detours are numbered separately, in travel order', () => {
  const points = createPoints('origin', 'stop', 'detour', 'stop', 'detour', 'destination');

  expect(getPinLabels(points)).toEqual(['A', '1', 'D1', '2', 'D2', 'B']);
});

test('a destination with no origin is still B', () => {
  expect(getPinLabels(createPoints('destination'))).toEqual(['B']);
});

test("the route's ends are drawn over the points between them", () => {
  const pins = createPins(createPoints('origin', 'stop', 'detour', 'destination'));

  expect(pins.map(pin => pin.label)).toEqual(['D1', '1', 'B', 'A']);
});
