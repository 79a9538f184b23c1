/** Builds a small act with invented coefficients. */
import { CARGO_LABELS } from '../actLabels';

export const TITLE = 'RESOLUÇÃO ANTT Nº 9.001, DE 1º DE MARÇO DE 2030';

/** Row indexes in `createTableRows`. */
export const AXLE_HEADER_INDEX = 1;
export const SOLID_BULK_INDEX = 2;
export const CONTAINER_INDEX = 8;
/** The index of the 2-axle cell in a row. */
export const FIRST_VALUE_INDEX = 4;

/** The cell texts of a table of 83 values: containers on 2 axles are blank. */
export function createTableRows() {
  const bodyRows = Object.entries(CARGO_LABELS).flatMap(([cargoType, label], cargoIndex) => {
    const createValues = formatValue =>
      [2, 3, 4, 5, 6, 7, 9].map(axles =>
        cargoType === 'containerized' && axles === 2 ? '' : formatValue(axles),
      );
    const decimals = cargoIndex + 10;
    const displacementValues = createValues(axles => `${axles},${decimals}25`);
    const loadUnloadValues = createValues(axles => `${axles}00,${decimals}`);
    return [
      [`${cargoIndex + 1}`, label, 'Deslocamento (CCD)', 'R$/km', ...displacementValues],
      ['', '', 'Carga e descarga (CC)', 'R$', ...loadUnloadValues],
    ];
  });
  return [
    ['#', 'Tipo de carga', 'Coeficiente de custo', 'unidade', 'Número de eixos'],
    ['', '', '', '', '2', '3', '4', '5', '6', '7', '9'],
    ...bodyRows,
  ];
}

export function renderTable(rows) {
  const htmlRows = rows.map(cells => `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`);
  return `<table>\n${htmlRows.join('\n')}\n</table>`;
}

export function renderAct(letters = ['A', 'B', 'C', 'D'], rows = createTableRows()) {
  return [
    '<meta charset="utf-8">',
    `<p>${TITLE}</p>`,
    '<p>Art. 2º Esta Resolução entra em vigor amanhã.</p>',
    ...letters.map(letter => `<p>TABELA ${letter} - TESTE</p>\n${renderTable(rows)}`),
  ].join('\n');
}
