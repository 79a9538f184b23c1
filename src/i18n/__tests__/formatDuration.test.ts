import { formatDuration } from '../formatDuration';

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [410, '6 h 50 min'],
  [3605, '60 h 5 min'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
