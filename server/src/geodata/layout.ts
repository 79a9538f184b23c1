/** The entries of a built geodata directory. */
export const TILE_DIRECTORY = 'tiles';
export const PLACE_INDEX_FILE = 'places.sqlite';
export const TOLL_PLAZA_FILE = 'tolls.json';
export const MANIFEST_FILE = 'manifest.json';

export const GEODATA_ENTRIES = [TILE_DIRECTORY, PLACE_INDEX_FILE, TOLL_PLAZA_FILE, MANIFEST_FILE];
