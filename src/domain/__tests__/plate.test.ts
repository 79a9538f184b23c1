import { parsePlate } from '../plate';

test.each([
  ['abc1234', 'ABC-1234'],
  ['ABC-1234', 'ABC-1234'],
  ['ABC.1234', 'ABC-1234'],
  [' abc 1d23 ', 'ABC1D23'],
  ['abc-1d23', 'ABC1D23'],
])('reads %j as %s', (text, expected) => {
  expect(parsePlate(text)).toBe(expected);
});

test.each(['', 'AB1234', 'ABC12345', 'ABC12D3', 'ABC1234 SP'])('refuses %j', text => {
  expect(parsePlate(text)).toBeNull();
});
