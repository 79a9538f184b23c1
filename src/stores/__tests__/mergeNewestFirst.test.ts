import fc from 'fast-check';
import { mergeNewestFirst } from '../mergeNewestFirst';
import { SEED } from './support/arbitraries';

const digit = fc.nat(9).map(String);
const records = fc.uniqueArray(fc.record({ id: digit, createdAt: digit }), {
  selector: record => record.id,
});
const sortNewestFirst = items =>
  [...items].sort((a, b) => Number(b.createdAt + b.id) - Number(a.createdAt + a.id));

test('equals replacing by id and sorting everything', () => {
  fc.assert(
    fc.property(records, records, (stored, incoming) => {
      const recordById = new Map([...stored, ...incoming].map(record => [record.id, record]));

      const merged = mergeNewestFirst(sortNewestFirst(stored), incoming);

      expect(merged).toEqual(sortNewestFirst(recordById.values()));
    }),
    { seed: SEED },
  );
});
