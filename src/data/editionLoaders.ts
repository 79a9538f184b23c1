import type { FreightTable } from '../domain/freightTable';

/**
 * The bundled editions by `validFrom`, in any order. Each `require` is inside a function so that
 * an edition is evaluated only when a calculation needs it.
 */
export const EDITION_LOADERS: Record<string, () => FreightTable> = {
  '2027-01-06': () => require('./freightTables/2027-01-06.json'),
  '2026-09-30': () => require('./freightTables/2026-09-30.json'),
  '2026-07-17': () => require('./freightTables/2026-07-17.json'),
  '2026-03-20': () => require('./freightTables/2026-03-20.json'),
  '2026-03-13': () => require('./freightTables/2026-03-13.json'),
  '2026-01-20': () => require('./freightTables/2026-01-20.json'),
  '2025-07-18': () => require('./freightTables/2025-07-18.json'),
  '2025-05-28': () => require('./freightTables/2025-05-28.json'),
  '2025-02-07': () => require('./freightTables/2025-02-07.json'),
  '2025-01-02': () => require('./freightTables/2025-01-02.json'),
  '2024-07-12': () => require('./freightTables/2024-07-12.json'),
};
