import { screen } from '@testing-library/react-native';
import { buildQuickCalculation } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

function seedCalculations(stores, count) {
  const calculations = Array.from({ length: count }, (_, index) =>
    buildQuickCalculation({
      id: `id-${index}`,
      title: `Trip ${index + 1}`,
      createdAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    }),
  );
  return stores.calculations.restore(calculations);
}

test('lists the five latest calculations, newest first', async () => {
  await renderApp({ seed: stores => seedCalculations(stores, 8) });

  const titles = screen.getAllByText(/^Trip/).map(element => element.props.children);

  expect(titles).toEqual(['Trip 8', 'Trip 7', 'Trip 6', 'Trip 5', 'Trip 4']);
});

test('reads only the calculations that it shows', async () => {
  const { storage } = await renderApp({ seed: stores => seedCalculations(stores, 40) });

  expect(storage.getMany.mock.calls.flat(2)).toHaveLength(5);
});

test('names the edition in force', async () => {
  await renderApp();

  expect(screen.getByText('Resolução ANTT nº 6.097/2026, since 6 Jan 2027')).toBeVisible();
});

test('warns from the day after a scheduled revision was due', async () => {
  const services = createTestServices();
  services.clock.getNow.mockReturnValue(new Date(2099, 6, 21));

  await renderApp({ services });

  expect(screen.getByText(/may be outdated: update the app/)).toBeVisible();
});
