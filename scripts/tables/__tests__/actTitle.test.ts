import { findActTitle } from '../actTitle';
import { TITLE } from './actFixture';

test.each([
  [TITLE, 'Resolução ANTT nº 9.001/2030', '2030-03-01'],
  ['RESOLUÇÃO nº 9.002, de 27 de dezembro de 2030', 'Resolução ANTT nº 9.002/2030', '2030-12-27'],
  ['PORTARIA SUROC Nº 7, DE 8 DE MAIO DE 2031', 'Portaria SUROC nº 7/2031', '2031-05-08'],
  ['PORTARIA N° 8, DE 9 DE JUNHO DE 2031', 'Portaria SUROC nº 8/2031', '2031-06-09'],
])('parses %s', (title, name, signedOn) => {
  expect(findActTitle([title])).toEqual({ name, signedOn });
});

test('ignores an act that a sentence cites', () => {
  const citation = 'Altera a Resolução nº 5.867, de 14 de janeiro de 2020';
  expect(findActTitle([citation, TITLE]).name).toBe('Resolução ANTT nº 9.001/2030');
});

test('refuses a page with no title', () => {
  expect(() => findActTitle(['ANEXO'])).toThrow('no title');
});

test('refuses a page with the titles of two acts', () => {
  expect(() => findActTitle([TITLE, TITLE.replace('9.001', '9.002')])).toThrow('several titles');
});

test('refuses a title with an invalid date', () => {
  expect(() => findActTitle([TITLE.replace('1º', '32')])).toThrow('invalid date');
});
