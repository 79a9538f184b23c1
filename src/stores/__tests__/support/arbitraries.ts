import fc from 'fast-check';
import { AXLE_COUNTS, MODALITIES } from '../../../domain/freightTable';
import {
  buildQuickCalculation,
  buildRoute,
  buildRouteCalculation,
  buildVehicle,
} from '../../../testing/records';
import { saveQuote } from '../../saveQuote';
import { FILLED_ENTRIES } from './storeHarness';

export const SEED = 20270110;

const timestamp = fc
  .date({ min: new Date('2025-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
/** Any code points, control characters and emoji among them. */
const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const polyline = fc.stringMatching(/^[?-~]{1,60}$/);
const distanceKm = fc.integer({ min: 10, max: 100_000 }).map(tenths => tenths / 10);
/** Few ids, so that actions often meet the same record. */
const identity = {
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const vehicle = fc
  .record({ ...identity, name, axles: fc.constantFrom(...AXLE_COUNTS), refrigerated: fc.boolean() })
  .map(buildVehicle);
const route = fc.record({ ...identity, name, distanceKm, polyline }).map(buildRoute);
const calculation = fc.oneof(
  fc
    .record({ ...identity, title: name, distanceKm: distanceKm.map(String) })
    .map(buildQuickCalculation),
  fc
    .tuple(route, fc.record({ ...identity, title: name, vehicle: fc.option(vehicle) }))
    .map(([linkedRoute, fields]) => buildRouteCalculation(linkedRoute, fields)),
);

const QUOTE_DETAILS = {
  issuedOn: '2027-01-10',
  validUntil: '2027-01-17',
  clientName: 'Cliente',
  notes: '',
  icmsPct: '0',
};

function createStoreAction(kind, method, argumentArbitrary) {
  return argumentArbitrary.map(argument => ({ kind, method, argument }));
}

/** A user's action on the stores, as data. `runAction` performs it. */
export const storeAction = fc.oneof(
  createStoreAction('calculations', 'save', calculation),
  createStoreAction('routes', 'save', route),
  createStoreAction('vehicles', 'save', vehicle),
  ...['calculations', 'routes', 'vehicles'].map(kind =>
    createStoreAction(kind, 'remove', identity.id),
  ),
  createStoreAction(
    'settings',
    'update',
    fc.record({ favouriteModalities: fc.subarray([...MODALITIES]) }),
  ),
  createStoreAction('preferences', 'update', fc.record({ language: fc.constantFrom('en', null) })),
  createStoreAction('issuer', 'update', fc.record({ name })),
  createStoreAction('calculations', 'saveQuote', identity.id),
);

export async function runAction(stores, { kind, method, argument }) {
  if (method !== 'saveQuote') {
    await stores[kind][method](argument);
  } else if (stores.calculations.findRecord(argument)) {
    await saveQuote(stores, argument, QUOTE_DETAILS);
  }
}

export async function runActions(stores, actions) {
  for (const action of actions) {
    await runAction(stores, action);
  }
}

export const storeActions = fc.array(storeAction, { minLength: 1, maxLength: 20, size: 'max' });

function replaceLeaf(text, leafIndex, replacement) {
  const leaves = [...text.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
  const { index, 0: leaf } = leaves[leafIndex % leaves.length];
  return text.slice(0, index) + replacement + text.slice(index + leaf.length);
}

/** Values that no field accepts, and values that only some do. */
const FOREIGN_LEAVES = ['null', '1e999', '-1', '0', '"0"', '"NaN"', '"Infinity"', '""', '[]', '{}'];

function createDamagedText(text) {
  const offset = fc.nat(text.length - 1);
  return fc.oneof(
    offset.map(length => text.slice(0, length)),
    fc
      .tuple(offset, fc.string({ minLength: 1, maxLength: 1 }))
      .map(([index, character]) => text.slice(0, index) + character + text.slice(index + 1)),
    fc
      .tuple(fc.nat(), fc.constantFrom(...FOREIGN_LEAVES))
      .map(([leafIndex, replacement]) => replaceLeaf(text, leafIndex, replacement)),
    fc.constantFrom('null', '[]', text.replace('"schemaVersion":1', '"schemaVersion":2')),
  );
}

/** One entry of `FILLED_ENTRIES`, truncated, corrupted or from a later schema version. */
export const damagedEntry = fc
  .constantFrom(...FILLED_ENTRIES)
  .chain(([key, text]) => fc.tuple(fc.constant(key), createDamagedText(text)));
