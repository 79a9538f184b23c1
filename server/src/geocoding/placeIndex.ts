import Database from 'libsql';
import type { StateCode } from '../states';
import type { Term } from './terms';

const CANDIDATE_LIMIT = 40;
const CORRECTION_LIMIT = 6;

/** Sorts after every character of an indexed word or postal code. */
const RANGE_END = '~';

export interface IndexedPlace {
  kind: 'municipality' | 'port' | 'locality' | 'neighbourhood' | 'street';
  name: string;
  /** The search words of `name`, separated by spaces. */
  nameWords: string;
  neighbourhood: string;
  municipality: string;
  state: StateCode;
  lat: number;
  lon: number;
  /** Of the municipality; 0 when unknown. */
  population: number;
}

export interface PlaceSearch {
  terms: Term[];
  /** State or municipality tokens, of which a place must have one. Empty for the whole country. */
  scopeTokens: string[];
}

const SELECT_PLACES = `
  SELECT kind, name, name_words AS nameWords, neighbourhood, municipality, state, lat, lon,
    population
  FROM places`;

/** Words hold only `[a-z0-9]` and are quoted, so no query text is read as FTS5 syntax. */
function formatTerm(term: Term): string {
  const alternatives = term.spellings.map(spelling =>
    term.isPrefix && spelling === term.word ? `"${spelling}"*` : `"${spelling}"`,
  );
  return `(${alternatives.join(' OR ')})`;
}

function formatMatchExpression({ terms, scopeTokens }: PlaceSearch, laterColumns: string): string {
  const clauses = terms.map(
    (term, index) => `{${index === 0 ? 'name' : laterColumns}}: ${formatTerm(term)}`,
  );
  if (scopeTokens.length > 0) {
    clauses.push(`(${scopeTokens.map(token => `"${token}"`).join(' OR ')})`);
  }
  return [...new Set(clauses)].join(' AND ');
}

export type PlaceIndex = ReturnType<typeof openPlaceIndex>;

/** Opens the SQLite address index. Lists come in rank order. */
export function openPlaceIndex(indexPath: string) {
  const database = new Database(indexPath);
  database.exec('PRAGMA query_only = ON; PRAGMA cache_size = -32000');

  function prepareQuery<Row>(sql: string) {
    const statement = database.prepare(sql);
    return (...parameters: string[]) => statement.all(parameters) as Row[];
  }

  function prepareSearch(table: string) {
    return prepareQuery<IndexedPlace>(`${SELECT_PLACES}
      WHERE id IN (
        SELECT rowid FROM ${table} WHERE ${table} MATCH ? ORDER BY rowid LIMIT ${CANDIDATE_LIMIT})
      ORDER BY id`);
  }

  const selectAreas = prepareSearch('area_search');
  const selectStreets = prepareSearch('street_search');
  const selectByKind = prepareQuery<IndexedPlace>(
    `${SELECT_PLACES} WHERE kind <> 'street' AND kind = ? ORDER BY id`,
  );
  const selectByPostalCode = prepareQuery<IndexedPlace>(`${SELECT_PLACES}
    WHERE postal_code BETWEEN ? AND ? ORDER BY postal_code, id LIMIT ${CANDIDATE_LIMIT}`);
  const selectWordInRange = prepareQuery(
    'SELECT 1 FROM vocabulary WHERE word BETWEEN ? AND ? LIMIT 1',
  );
  const selectPlaceCount = prepareQuery<{ placeCount: number }>(
    'SELECT place_count AS placeCount FROM vocabulary WHERE word = ?',
  );
  const selectKnownWords = prepareQuery<{ word: string }>(`
    SELECT word FROM vocabulary WHERE word IN (SELECT value FROM json_each(?))
    ORDER BY place_count DESC LIMIT ${CORRECTION_LIMIT}`);

  return {
    listPlaces: (kind: 'municipality' | 'locality') => selectByKind(kind),
    searchAreas: (search: PlaceSearch) => selectAreas(formatMatchExpression(search, 'name')),
    searchStreets: (search: PlaceSearch) => selectStreets(formatMatchExpression(search, 'name')),
    /** Like `searchStreets`, but terms after the first may name the neighbourhood. */
    searchStreetsWithNeighbourhood: (search: PlaceSearch) =>
      selectStreets(formatMatchExpression(search, 'name neighbourhood')),
    searchPostalCodes: (prefix: string) => selectByPostalCode(prefix, prefix + RANGE_END),
    hasWord: (word: string, isPrefix: boolean) =>
      selectWordInRange(word, isPrefix ? word + RANGE_END : word).length > 0,
    countPlaces: (word: string) => selectPlaceCount(word)[0]?.placeCount ?? 0,
    /** Returns the most frequent of `words` that occur in a place name. */
    filterKnownWords: (words: string[]) =>
      selectKnownWords(JSON.stringify(words)).map(row => row.word),
    close: () => database.close(),
  };
}
