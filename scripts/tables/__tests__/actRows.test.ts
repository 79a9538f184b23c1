import { parseActPage } from '../actPage';
import { parseActRows } from '../actRows';
import { createTableRows, renderAct, renderTable } from './actFixture';

function parseHtml(html, encoding = 'utf8') {
  return parseActRows(parseActPage(Buffer.from(html, encoding)).sections);
}

const HTML = renderAct(['A']);
const EXPECTED_ROWS = parseHtml(HTML);

test('assigns each table to the heading before it', () => {
  const rows = parseHtml(renderAct(['D']).replace('2,1025', '2,9999') + renderAct(['B']));
  expect(rows.filter(row => row.displacementCoef === 2.9999)).toMatchObject([{ modality: 'D' }]);
});

test('decodes windows-1252', () => {
  expect(parseHtml(HTML.replace('utf-8', 'windows-1252'), 'latin1')).toEqual(EXPECTED_ROWS);
});

test('joins a header and a body that are separate tables', () => {
  const rows = createTableRows();
  const tables = renderTable(rows.slice(0, 2)) + renderTable(rows.slice(2));
  expect(parseHtml(`${renderAct([])}<p>TABELA A</p>${tables}`)).toEqual(EXPECTED_ROWS);
});

test.each([
  ['no-break spaces in blank cells', HTML.replaceAll('<td></td>', '<td>&nbsp;</td>')],
  ['markup inside a cell', HTML.replace('2,1025', '<p> 2,<b>10</b>25&#8203;</p>')],
  ['merged blank cells', HTML.replaceAll('<td></td><td></td>', '<td colspan="2"></td>')],
  ['a layout table around the act', `<table><tr><td>${HTML}</td></tr></table>`],
  ["the site's own tables", `${HTML}<table><tr><td>Fale conosco</td></tr></table>`],
  ['an identical copy of a table', HTML + HTML],
  ['a heading with no table', `${HTML}<p>TABELA B - TESTE</p>`],
])('accepts %s', (_description, html) => {
  expect(parseHtml(html)).toEqual(EXPECTED_ROWS);
});

test.each([
  [
    'two copies of a table that differ',
    HTML + HTML.replace('2,1025', '2,1026'),
    'Table A, row "Granel sólido", 2 axles: the page repeats the table',
  ],
  ['a first table with no heading', HTML.replace('TABELA A', ''), 'no "TABELA X" heading'],
  ['a later table with no heading', HTML + renderTable(createTableRows()), 'duplicate cargo type'],
  ['an unknown table', renderAct(['A', 'E']), 'Table E is unknown'],
  ['a page with no table', renderAct([]), 'no table of coefficients'],
  ['a page truncated inside a table', HTML.slice(0, -100), 'Carga Granel Pressurizada'],
])('refuses %s', (_description, html, expectedMessage) => {
  expect(() => parseHtml(html)).toThrow(expectedMessage);
});
