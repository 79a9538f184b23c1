import { screen } from '@testing-library/react-native';
import { FILLED_ENTRIES } from '../../../stores/__tests__/support/storeHarness';
import { createMemoryStorage } from '../../../testing/memoryStorage';
import { press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

function createFilledServices(extraEntries = []) {
  const storage = createMemoryStorage(new Map([...FILLED_ENTRIES, ...extraEntries]));
  return { ...createTestServices(), storage };
}

/** Start-up reads the key list, then the calculations, the vehicles and four singletons. */
const STARTUP_READS = [['getAllKeys', 0], ...[0, 1, 2, 3, 4, 5].map(index => ['getMany', index])];

async function startWithFailedRead(methodName, callIndex) {
  const services = createFilledServices();
  const method = services.storage[methodName];
  for (let index = 0; index < callIndex; index++) {
    method.mockImplementationOnce(method.getMockImplementation());
  }
  method.mockRejectedValueOnce(new Error('I/O error'));
  return renderApp({ services });
}

describe.each(STARTUP_READS)('when %s call %i fails', (methodName, callIndex) => {
  test('shows the failure instead of an empty install', async () => {
    await startWithFailedRead(methodName, callIndex);

    expect(screen.getByText('Could not read your data')).toBeVisible();
    expect(screen.queryByText('No calculations yet')).toBeNull();
  });

  test('a retry opens the saved data, unchanged', async () => {
    const { storage } = await startWithFailedRead(methodName, callIndex);

    await press('Try again');

    expect(screen.getByText('Café para o Rio')).toBeVisible();
    expect([...storage.entries]).toEqual(FILLED_ENTRIES);
  });
});

test('hides the splash screen on a failure too', async () => {
  const { splash } = await startWithFailedRead('getAllKeys', 0);

  expect(splash.hide).toHaveBeenCalled();
});

test('keeps the splash screen while storage is being read', async () => {
  const services = createFilledServices();
  services.storage.getAllKeys.mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  expect(services.splash.hide).not.toHaveBeenCalled();
});

test('reports an unreadable record and opens the rest', async () => {
  await renderApp({ services: createFilledServices([['vehicle:damaged', '{']]) });

  expect(screen.getByText(/1 saved item could not be read/)).toBeVisible();
  expect(screen.getByText('Café para o Rio')).toBeVisible();
});
