import { findNewerAct, getNextRevisionDate } from '../editions';

test.each([
  ['2027-01-06', '2027-07-20'],
  ['2026-03-20', '2026-07-20'],
  ['2026-07-17', '2027-01-20'],
  ['2026-09-30', '2027-01-20'],
])('after an edition of %s the next revision is due by %s', (validFrom, expected) => {
  expect(getNextRevisionDate(validFrom)).toBe(expected);
});

test('names the act in force when a floor used an older one', () => {
  expect(findNewerAct('2027-01-10', 'Portaria SUROC nº 22/2026')).toBe(
    'Resolução ANTT nº 6.097/2026',
  );
});

test('names no act when a floor used the one in force', () => {
  expect(findNewerAct('2026-10-01', 'Portaria SUROC nº 22/2026')).toBeNull();
});
