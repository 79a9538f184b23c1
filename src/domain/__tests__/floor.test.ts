import { roundMoney } from '../decimal';
import { calculateFloor } from '../floor';

const TRIP = {
  freightDate: '2027-01-10',
  modality: 'A',
  cargoType: 'general',
  axles: 5,
  distanceKm: 500,
  emptyReturn: false,
};

const getRoundedFloor = inputs =>
  roundMoney(calculateFloor({ ...TRIP, ...inputs }).floorValue).toFixed(2);

test.each([
  ['2026-09-30', 'A', 'general', 6, 100, false, '1425.40', 'official calculator'],
  ['2026-09-30', 'A', 'general', 6, 731, true, '11247.03', 'official calculator'],
  ['2026-07-17', 'A', 'general', 5, 500, false, '3993.46', 'official calculator'],
  ['2026-09-30', 'D', 'solidBulk', 4, 50, true, '646.21', 'official calculator'],
  ['2026-01-20', 'A', 'general', 5, 1000, false, '6795.48', 'trade spreadsheet'],
  ['2026-01-20', 'A', 'general', 5, 1000, true, '12463.05', 'trade spreadsheet'],
  ['2026-09-30', 'A', 'general', 6, 100, true, '2118.59', 'public project'],
  ['2026-07-17', 'A', 'general', 6, 788, false, '6467.43', 'public project'],
  ['2026-01-20', 'A', 'general', 2, 1000, false, '4117.89', 'public project'],
  ['2026-01-20', 'A', 'general', 3, 1000, false, '5229.53', 'public project'],
  ['2026-01-20', 'A', 'general', 4, 1000, false, '5907.32', 'public project'],
  ['2026-01-20', 'A', 'general', 5, 1000, false, '6795.48', 'public project'],
  ['2026-01-20', 'A', 'general', 6, 1000, false, '7426.35', 'public project'],
  ['2026-01-20', 'A', 'general', 7, 1000, false, '8293.42', 'public project'],
  ['2026-01-20', 'A', 'general', 9, 1000, false, '9382.84', 'public project'],
])(
  'on %s, table %s, %s, %d axles, %d km, return %s gives %s, as a %s published',
  (freightDate, modality, cargoType, axles, distanceKm, emptyReturn, expected) => {
    expect(
      getRoundedFloor({ freightDate, modality, cargoType, axles, distanceKm, emptyReturn }),
    ).toBe(expected);
  },
);

test.each([
  [{}, '4041.40'],
  [{ axles: 6 }, '4401.39'],
  [{ modality: 'B' }, '3603.93'],
  [{ cargoType: 'containerized', distanceKm: 400, emptyReturn: true }, '5811.37'],
  [{ distanceKm: 50 }, '1003.23'],
])('Resolução 6.097/2026 with %j gives %s', (inputs, expected) => {
  expect(getRoundedFloor(inputs)).toBe(expected);
});

test('leaves the floor unrounded', () => {
  expect(String(calculateFloor({ ...TRIP, distanceKm: '50' }).floorValue)).toBe('1003.225');
});

test.each([
  ['2027-01-05', 'Portaria SUROC nº 22/2026'],
  ['2027-01-06', 'Resolução ANTT nº 6.097/2026'],
  ['2026-08-15', 'Resolução ANTT nº 6.084/2026'],
  ['2024-07-12', 'Resolução ANTT nº 6.046/2024'],
])('a freight of %s uses %s', (freightDate, tableVersion) => {
  expect(calculateFloor({ ...TRIP, freightDate })).toMatchObject({ status: 'found', tableVersion });
});

test('a modality that the newest edition lacks uses the edition before', () => {
  expect(calculateFloor({ ...TRIP, modality: 'C' }).tableVersion).toBe('Portaria SUROC nº 22/2026');
});

test('a date before the oldest edition has no floor', () => {
  expect(calculateFloor({ ...TRIP, freightDate: '2024-07-11' })).toEqual({ status: 'noEdition' });
});

test('a blank cell names the next lower axle count', () => {
  expect(calculateFloor({ ...TRIP, cargoType: 'pressurizedBulk', axles: 7 })).toMatchObject({
    status: 'missingRow',
    substituteAxles: 6,
  });
});

test('a blank cell with no lower count names the next higher', () => {
  expect(calculateFloor({ ...TRIP, cargoType: 'containerized', axles: 2 })).toMatchObject({
    status: 'missingRow',
    substituteAxles: 3,
  });
});

test('refuses a distance of 0', () => {
  expect(() => calculateFloor({ ...TRIP, distanceKm: 0 })).toThrow(
    'distanceKm must be greater than 0',
  );
});
