import { createStateLocator } from '../stateLocator';

it('lets two nearby places outvote a nearer one across the border', () => {
  const locator = createStateLocator([
    { state: 'BA', lat: -18.17, lon: -39.92 },
    { state: 'ES', lat: -18.26, lon: -39.92 },
    { state: 'ES', lat: -18.3, lon: -39.95 },
  ]);
  expect(locator.findStateByVote({ x: -39.92, y: -18.18 })).toBe('ES');
});

it('finds a state in the middle of a long segment', () => {
  const locator = createStateLocator([
    { state: 'GO', lat: -16.3, lon: -47.9 },
    { state: 'DF', lat: -15.8, lon: -47.9 },
    { state: 'GO', lat: -15.3, lon: -47.9 },
  ]);
  const line = [
    { x: -47.9, y: -16.3 },
    { x: -47.9, y: -15.3 },
  ];
  expect(locator.findCrossedStates(line)).toEqual(new Set(['GO', 'DF']));
});
