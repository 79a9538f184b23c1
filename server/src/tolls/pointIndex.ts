import Flatbush from 'flatbush';

/** Indexes `points`, which must not be empty, by longitude and latitude. */
export function createPointIndex(points: { lat: number; lon: number }[]): Flatbush {
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) {
    index.add(lon, lat);
  }
  index.finish();
  return index;
}
