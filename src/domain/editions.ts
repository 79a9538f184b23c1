/** Which edition of ANTT's table applies on a date. Dates are YYYY-MM-DD and sort as text. */
import { EDITION_LOADERS } from '../data/editionLoaders';
import type { FreightTable, Modality } from './freightTable';

const EDITIONS_NEWEST_FIRST = Object.entries(EDITION_LOADERS).sort(([dateA], [dateB]) =>
  dateA < dateB ? 1 : -1,
);
const EDITION_DATES = EDITIONS_NEWEST_FIRST.map(([validFrom]) => validFrom);

export const OLDEST_EDITION_DATE = EDITION_DATES.reduce((a, b) => (a < b ? a : b));
const NEWEST_EDITION_DATE = EDITION_DATES.reduce((a, b) => (a > b ? a : b));

/** Returns the newest edition in force on `date`; with `modality`, the newest that has it. */
export function findEdition(date: string, modality?: Modality): FreightTable | null {
  for (const [validFrom, loadEdition] of EDITIONS_NEWEST_FIRST) {
    if (validFrom <= date) {
      const edition = loadEdition();
      if (!modality || edition.rows.some(row => row.modality === modality)) {
        return edition;
      }
    }
  }
  return null;
}

/** Returns the act in force on `freightDate` when a floor had to use another one. */
export function findNewerAct(freightDate: string, tableVersion: string): string | null {
  const version = findEdition(freightDate)?.version;
  return version && version !== tableVersion ? version : null;
}

/**
 * ANTT revises the table by 20 January and by 20 July. An edition of the first half-year is
 * taken as, or as following, the January revision, and one of the second as the July revision.
 */
export function getNextRevisionDate(validFrom: string = NEWEST_EDITION_DATE): string {
  const year = Number(validFrom.slice(0, 4));
  return validFrom < `${year}-07-01` ? `${year}-07-20` : `${year + 1}-01-20`;
}

export function isRevisionOverdue(date: string): boolean {
  return date > getNextRevisionDate();
}
