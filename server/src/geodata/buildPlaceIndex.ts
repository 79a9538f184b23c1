import Database from 'libsql';
import {
  createMunicipalityToken,
  createStateToken,
  PORT_WORD,
  splitWords,
} from '../geocoding/words';
import type { PlaceRow } from './sourceSchemas';

const BATCH_ROW_COUNT = 2_000;
const PROGRESS_ROW_COUNT = 200_000;

const PLACE_COLUMNS = `
  kind, name, name_words, neighbourhood, municipality, state, postal_code, lat, lon, population`;

const SEARCH_TABLE_DEFINITION = `
  fts5(name, neighbourhood, scope, content = '', detail = column, columnsize = 0, prefix = '1 2 3')`;

const CREATE_TABLES = `
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA temp_store = FILE;
  CREATE TEMP TABLE source (${PLACE_COLUMNS}, neighbourhood_words, scope);
  CREATE TABLE places (id INTEGER PRIMARY KEY, ${PLACE_COLUMNS});
  CREATE TABLE vocabulary (word TEXT PRIMARY KEY, place_count) WITHOUT ROWID;
  CREATE VIRTUAL TABLE area_search USING ${SEARCH_TABLE_DEFINITION};
  CREATE VIRTUAL TABLE street_search USING ${SEARCH_TABLE_DEFINITION};`;

/** Each neighbourhood that streets name becomes a place at their centroid. */
const ADD_NEIGHBOURHOODS = `
  INSERT INTO source
  SELECT 'neighbourhood', neighbourhood, neighbourhood_words, '', municipality, state, NULL,
    round(avg(lat), 5), round(avg(lon), 5), population, '', scope
  FROM source WHERE kind = 'street' AND neighbourhood_words <> ''
  GROUP BY scope, neighbourhood_words;`;

/**
 * Ids follow the rank, so a search reads its best candidates first and stops. Within a
 * municipality, names of fewer words come first, which keeps an exact name inside that window.
 */
const RANK_PLACES = `
  CREATE TEMP TABLE ranked AS SELECT * FROM source
  ORDER BY
    CASE kind WHEN 'municipality' THEN 0 WHEN 'port' THEN 1 WHEN 'locality' THEN 2
      WHEN 'neighbourhood' THEN 3 ELSE 4 END,
    population DESC, scope, length(name_words) - length(replace(name_words, ' ', '')), rowid;
  INSERT INTO places SELECT rowid, ${PLACE_COLUMNS} FROM ranked;
  CREATE INDEX places_by_kind ON places (kind) WHERE kind <> 'street';
  CREATE INDEX places_by_postal_code ON places (postal_code) WHERE postal_code IS NOT NULL;`;

/** Indexes one row per distinct place; a street has one source row per postal code. */
function createSearchTableSql(table: string, condition: string): string {
  return `
    INSERT INTO ${table} (rowid, name, neighbourhood, scope)
    SELECT min(rowid), iif(kind = 'port', '${PORT_WORD} ', '') || name_words, neighbourhood_words, scope
    FROM ranked WHERE ${condition}
    GROUP BY scope, name_words, neighbourhood_words ORDER BY 1;
    INSERT INTO ${table} (${table}) VALUES ('optimize');
    CREATE VIRTUAL TABLE temp.${table}_terms USING fts5vocab(main, ${table}, col);
    INSERT INTO vocabulary SELECT term, doc FROM ${table}_terms WHERE col = 'name'
    ON CONFLICT DO UPDATE SET place_count = place_count + excluded.place_count;`;
}

/** Returns the values of `row` in the column order of the `source` table. */
function toSourceValues(row: PlaceRow) {
  return [
    row.kind,
    row.name,
    splitWords(row.name).join(' '),
    row.neighbourhood,
    row.municipality,
    row.state,
    row.postal_code,
    row.lat,
    row.lon,
    row.population ?? 0,
    splitWords(row.neighbourhood).join(' '),
    `${createStateToken(row.state)} ${createMunicipalityToken(row)}`,
  ];
}

const SOURCE_COLUMN_COUNT = 12;

/** Writes the SQLite address index to `indexPath` and returns the number of rows read. */
export async function buildPlaceIndex(
  rows: AsyncIterable<PlaceRow>,
  indexPath: string,
  reportProgress: (message: string) => void,
  signal?: AbortSignal,
): Promise<number> {
  const database = new Database(indexPath);
  try {
    database.exec(CREATE_TABLES);
    const selectors = Array.from({ length: SOURCE_COLUMN_COUNT }, (_, i) => `value ->> ${i}`);
    const insertBatch = database.prepare(
      `INSERT INTO source SELECT ${selectors.join(', ')} FROM json_each(?)`,
    );

    let rowCount = 0;
    const batch: ReturnType<typeof toSourceValues>[] = [];
    for await (const row of rows) {
      batch.push(toSourceValues(row));
      rowCount += 1;
      if (batch.length === BATCH_ROW_COUNT) {
        signal?.throwIfAborted();
        insertBatch.run(JSON.stringify(batch.splice(0)));
      }
      if (rowCount % PROGRESS_ROW_COUNT === 0) {
        reportProgress(`Places: ${rowCount} rows read`);
      }
    }
    insertBatch.run(JSON.stringify(batch));

    reportProgress(`Places: ranking ${rowCount} rows`);
    database.exec(ADD_NEIGHBOURHOODS + RANK_PLACES);
    reportProgress('Places: writing the search index');
    database.exec(createSearchTableSql('area_search', `kind <> 'street'`));
    database.exec(createSearchTableSql('street_search', `kind = 'street'`));
    return rowCount;
  } finally {
    database.close();
  }
}
