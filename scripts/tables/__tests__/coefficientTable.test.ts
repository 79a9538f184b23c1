import fc from 'fast-check';
import { parseCoefficientTable } from '../coefficientTable';
import {
  AXLE_HEADER_INDEX,
  CONTAINER_INDEX,
  createTableRows,
  FIRST_VALUE_INDEX,
  SOLID_BULK_INDEX,
} from './actFixture';

const EXPECTED_ROWS = parseCoefficientTable('B', createTableRows());

let rows;
const parseRows = () => parseCoefficientTable('B', rows);

beforeEach(() => {
  rows = createTableRows();
});

describe('a valid table', () => {
  test('pairs the CCD and CC of each cell', () => {
    expect(parseRows()[8]).toEqual({
      modality: 'B',
      cargoType: 'liquidBulk',
      axles: 3,
      displacementCoef: 3.1125,
      loadUnloadCoef: 300.11,
      emptyReturnFactor: 0.92,
    });
  });

  test('keeps the columns after a blank cell', () => {
    const firstContainerRow = parseRows().find(row => row.cargoType === 'containerized');
    expect(firstContainerRow).toMatchObject({ axles: 3, displacementCoef: 3.1325 });
  });

  test.each(['1.022,80', '1 022,80', '1022,80'])('may write a CC as %s', text => {
    rows[SOLID_BULK_INDEX + 1][FIRST_VALUE_INDEX] = text;
    expect(parseRows()[0].loadUnloadCoef).toBe(1022.8);
  });

  test('may mark a blank cell with a dash', () => {
    rows[CONTAINER_INDEX][FIRST_VALUE_INDEX] = '-';
    expect(parseRows()).toEqual(EXPECTED_ROWS);
  });

  test('may lack the column of row numbers', () => {
    rows = rows.map(cells => cells.slice(1));
    expect(parseRows()).toEqual(EXPECTED_ROWS);
  });

  test('may span the cargo label over both rows', () => {
    rows[SOLID_BULK_INDEX + 1].splice(0, 2);
    expect(parseRows()).toEqual(EXPECTED_ROWS);
  });

  test('may spell a label with other case, accents and punctuation', () => {
    rows[SOLID_BULK_INDEX][1] = 'GRANEL (SOLIDO)';
    expect(parseRows()).toEqual(EXPECTED_ROWS);
  });

  test('may list the cargo types in another order', () => {
    rows.push(...rows.splice(SOLID_BULK_INDEX, 2));
    expect(parseRows()).toEqual(EXPECTED_ROWS);
  });
});

describe('refuses', () => {
  test.each(['2.1025', '21,025', '2,1O25', '2,102', '2,10251', '2,1025*', '-2,1025', '0,0000'])(
    'the garbled CCD %s',
    text => {
      rows[SOLID_BULK_INDEX][FIRST_VALUE_INDEX] = text;
      expect(parseRows).toThrow(`Table B, row "Granel sólido", 2 axles, CCD: "${text}"`);
    },
  );

  test.each(['200.10', '20010', '2.00,10', '1,022,80', '200,1'])('the garbled CC %s', text => {
    rows[SOLID_BULK_INDEX + 1][FIRST_VALUE_INDEX] = text;
    expect(parseRows).toThrow(`Table B, row "Granel sólido", 2 axles, CC: "${text}"`);
  });

  test('a row whose blank cell was dropped', () => {
    rows[CONTAINER_INDEX].splice(FIRST_VALUE_INDEX, 1);
    expect(parseRows).toThrow('Table B, row "Conteinerizada", CCD: 6 cells for 7 axle columns');
  });

  test('a CCD row that is shifted against its CC row', () => {
    rows[CONTAINER_INDEX].splice(FIRST_VALUE_INDEX, 1);
    rows[CONTAINER_INDEX].push('');
    expect(parseRows).toThrow('Table B, row "Conteinerizada", 2 axles: only CCD has a value');
  });

  test('another unit', () => {
    rows[SOLID_BULK_INDEX][FIRST_VALUE_INDEX - 1] = 'R$/t';
    expect(parseRows).toThrow('row "Granel sólido", CCD: the unit cell is "R$/t"');
  });

  test('other axle columns', () => {
    rows[AXLE_HEADER_INDEX].splice(-1, 1, '8');
    expect(parseRows).toThrow('Table B: the axle columns are 2, 3, 4, 5, 6, 7, 8');
  });

  test('a table with no axle header', () => {
    rows.splice(AXLE_HEADER_INDEX, 1);
    expect(parseRows).toThrow('Table B: no header row of axle counts');
  });

  test('an unknown cargo type', () => {
    rows[SOLID_BULK_INDEX][1] = 'Carga viva';
    expect(parseRows).toThrow('Table B, row "Carga viva": unknown cargo type');
  });

  test('a duplicate cargo type', () => {
    rows[CONTAINER_INDEX][1] = 'Granel sólido';
    expect(parseRows).toThrow('Table B, row "Granel sólido": duplicate cargo type');
  });

  test('a missing cargo type', () => {
    rows.splice(CONTAINER_INDEX, 2);
    expect(parseRows).toThrow('Table B, row "Conteinerizada": the row is missing');
  });

  test('a missing CC row', () => {
    rows.splice(SOLID_BULK_INDEX + 1, 1);
    expect(parseRows).toThrow('Table B, row "Granel sólido": its CC row does not follow');
  });

  test("a CC row with another cargo type's label", () => {
    rows[SOLID_BULK_INDEX + 1][1] = 'Neogranel';
    expect(parseRows).toThrow('Table B, row "Granel sólido": its CC row does not follow');
  });

  test('the removal of any value cell', () => {
    const rowIndexes = fc.integer({ min: SOLID_BULK_INDEX, max: rows.length - 1 });
    const property = fc.property(rowIndexes, fc.nat(6), (rowIndex, columnIndex) => {
      rows = createTableRows();
      rows[rowIndex].splice(FIRST_VALUE_INDEX + columnIndex, 1);
      expect(parseRows).toThrow('6 cells for 7 axle columns');
    });
    fc.assert(property, { seed: 5867 });
  });
});
