import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { AXLE_COUNTS, CARGO_TYPES, MODALITIES } from '../../domain/freightTable';
import { EDITION_LOADERS } from '../editionLoaders';

const rowSchema = z.strictObject({
  modality: z.enum(MODALITIES),
  cargoType: z.enum(CARGO_TYPES),
  axles: z.literal(AXLE_COUNTS),
  displacementCoef: z.number().positive(),
  loadUnloadCoef: z.number().positive(),
  emptyReturnFactor: z.literal(0.92),
});

test('every edition file has a loader', () => {
  const fileNames = readdirSync(path.join(__dirname, '../freightTables'));

  expect(
    Object.keys(EDITION_LOADERS)
      .map(date => `${date}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

test.each(Object.entries(EDITION_LOADERS))(
  'the edition of %s is well formed',
  (validFrom, loadEdition) => {
    const schema = z.object({
      version: z.string(),
      validFrom: z.literal(validFrom),
      rows: z.array(rowSchema).min(1),
    });

    expect(schema.safeParse(loadEdition()).error).toBeUndefined();
  },
);

test('a floor loads no edition older than the one it uses', () => {
  jest.isolateModules(() => {
    const loadOldEdition = jest.fn();
    jest.doMock('../freightTables/2024-07-12.json', loadOldEdition);

    require('../../domain/editions').findEdition('2026-10-01', 'A');

    expect(loadOldEdition).not.toHaveBeenCalled();
  });
});
