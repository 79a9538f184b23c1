import { getTaxIdKind, parsePhone, parseRntrc, parseTaxId } from '../issuerFields';

test.each([
  ['12345678909', '123.456.789-09'],
  [' 123 456 789-09 ', '123.456.789-09'],
  ['11222333000181', '11.222.333/0001-81'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['12.ABC.345/01DE-35', '12.ABC.345/01DE-35'],
])('reads the tax id %j as %s', (text, expected) => {
  expect(parseTaxId(text)).toBe(expected);
});

test.each(['12345678900', '11111111111', '12ABC34501DE36', '1122233300018', '12345678909X'])(
  'rejects the tax id %j',
  text => {
    expect(parseTaxId(text)).toBeNull();
  },
);

test.each([
  ['123.456.789-09', 'CPF'],
  ['12.ABC.345/01DE-35', 'CNPJ'],
])('identifies %s as a %s', (taxId, expected) => {
  expect(getTaxIdKind(taxId)).toBe(expected);
});

test.each([
  ['12345678', '12345678'],
  ['012.345.678', '012345678'],
  ['1234567', null],
  ['1234567A', null],
])('reads the RNTRC %j as %j', (text, expected) => {
  expect(parseRntrc(text)).toBe(expected);
});

test.each([
  ['11900000000', '(11) 90000-0000'],
  ['11 3000 0000', '(11) 3000-0000'],
  ['(011) 3000-0000', '(11) 3000-0000'],
  ['+55 11 90000-0000', '+55 11 90000-0000'],
  ['08001234567', '0800 123 4567'],
  ['90000-0000', null],
  ['123', null],
])('reads the phone %j as %j', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});
