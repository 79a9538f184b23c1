import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { damagedEntry, SEED } from '../../../stores/__tests__/support/arbitraries';
import { FILLED_ENTRIES } from '../../../stores/__tests__/support/storeHarness';
import { createMemoryStorage } from '../../../testing/memoryStorage';
import { flushPromises, press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

const LISTS = [
  { path: ['Calculations'], rowText: /^R\$\s[\d.]+,\d\d$/ },
  { path: ['Routes'], rowText: /^[\d.,]+\skm/ },
  { path: ['Settings', /^Vehicles/], rowText: /axles · / },
];

function expectSoundScreen() {
  expect(screen.queryAllByText(/Something went wrong|NaN|Infinity|undefined/)).toEqual([]);
  expect(screen.queryAllByDisplayValue(/NaN|Infinity|undefined/)).toEqual([]);
}

/** Opens each list and each of its records, and returns how many records it opened. */
async function inspectEveryRecord(entries) {
  const services = { ...createTestServices(), storage: createMemoryStorage(new Map(entries)) };
  await renderApp({ services });
  expectSoundScreen();
  let openedCount = 0;
  for (const { path, rowText } of LISTS) {
    for (const buttonName of path) {
      await press(buttonName);
      expectSoundScreen();
    }
    for (const row of screen.queryAllByText(rowText)) {
      fireEvent.press(row);
      await flushPromises();
      expectSoundScreen();
      await press('Back');
      openedCount++;
    }
  }
  return openedCount;
}

test('the inspection reaches all six records of an intact install', async () => {
  expect(await inspectEveryRecord(FILLED_ENTRIES)).toBe(6);
});

const DAMAGE_SAMPLES = fc.sample(fc.array(damagedEntry, { minLength: 3, maxLength: 5 }), {
  seed: SEED,
  numRuns: 12,
});

test.each(DAMAGE_SAMPLES.map(entries => [entries]))(
  'damaged values crash no screen and show no NaN or Infinity (sample %#)',
  async damagedEntries => {
    expect(await inspectEveryRecord([...FILLED_ENTRIES, ...damagedEntries])).toBeGreaterThan(0);
  },
);
