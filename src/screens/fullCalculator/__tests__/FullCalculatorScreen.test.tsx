import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildRoute, buildVehicle } from '../../../testing/records';
import { chooseOption, fillInput, press, renderApp } from '../../../testing/renderApp';

const PLAZA = { name: 'Itatiaia', road: 'BR-116', pricePerAxle: 10, tariffDate: '2026-09-01' };
const ROUTE = buildRoute({
  tolls: { plazas: [PLAZA], statesWithoutData: [], crossedStatesWithoutData: [] },
});
const REEFER = buildVehicle({
  id: 'reefer',
  name: 'Baú frio',
  axles: 2,
  consumptionKmL: '4',
  refrigerated: true,
  refrigerationCostPerHour: '52',
});

async function openFull(settings = {}) {
  const services = await renderApp({
    seed: stores =>
      Promise.all([
        stores.routes.restore([ROUTE, buildRoute({ id: 'untolled', name: 'Estrada de terra' })]),
        stores.vehicles.restore([buildVehicle(), REEFER]),
        stores.settings.update(settings),
      ]),
  });
  await press('Full calculation');
  return services;
}

async function linkRoute() {
  await press('Use a route');
  await press(/São Paulo → Rio/);
}

async function saveResult(services) {
  await press('See result');
  await press('Save');
  const { calculations } = await openTestStores(services);
  const [record] = calculations.store.getState().records;
  return { ...record, polyline: await calculations.loadPolyline(record.id) };
}

describe('a new calculation', () => {
  test('starts with the default vehicle', async () => {
    await openFull({ defaultVehicleId: 'reefer' });

    expect(screen.getByLabelText('Consumption')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Refrigeration cost')).toHaveDisplayValue('52,00');
  });

  test('starts on table A whatever the favourites', async () => {
    await openFull({ favouriteModalities: ['D'] });

    expect(screen.getByRole('button', { name: /^Modality: A/ })).toBeVisible();
  });

  test('lists the favourite modalities first', async () => {
    await openFull({ favouriteModalities: ['D'] });

    await press(/^Modality:/);

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/D · High performance/);
  });

  test('can be left without a question while untouched', async () => {
    await openFull();

    await press('Back');

    expect(screen.getByText('No calculations yet')).toBeVisible();
  });
});

test('an invalid submit focuses the first error', async () => {
  await openFull();
  await fillInput('Distance', '500');
  await fillInput('Margin on cost', '301');
  await fillInput('Diesel', '');

  await press('See result');

  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Diesel');
});

test('an error states the limits', async () => {
  await openFull();

  await fillInput('Ad valorem', '11');

  expect(screen.getByText('Enter a value from 0 to 10%')).toBeVisible();
});

test('choosing a refrigerated vehicle shows its hourly cost', async () => {
  await openFull();

  await chooseOption('Vehicle', 'Baú frio');

  expect(screen.getByLabelText('Refrigeration cost')).toHaveDisplayValue('52,00');
});

test('hidden refrigeration fields add no cost', async () => {
  const services = await openFull();
  await fillInput('Distance', '500');
  await chooseOption('Cargo type', 'Refrigerated or heated');
  await fillInput('Refrigeration cost', '30');
  await fillInput('Refrigeration hours', '10');

  await chooseOption('Cargo type', 'General cargo');

  expect((await saveResult(services)).result.refrigerationCost).toBe('0');
});

test('a substitute axle count ends when the cargo changes', async () => {
  const services = await openFull({ defaultVehicleId: 'reefer' });
  await fillInput('Distance', '500');
  await chooseOption('Cargo type', 'Containerised');
  await press('Use 3 axles');

  await chooseOption('Cargo type', 'General cargo');

  expect((await saveResult(services)).axles).toBe(2);
});

describe('a linked route', () => {
  test('is copied into the calculation', async () => {
    const services = await openFull();

    await linkRoute();

    expect(await saveResult(services)).toMatchObject({
      title: ROUTE.name,
      distanceKm: '439',
      route: { id: ROUTE.id },
      polyline: ROUTE.polyline,
    });
  });

  test('stays when the user declines to change the distance', async () => {
    await openFull();
    await linkRoute();
    await press('Change the distance');

    await press('Cancel');

    expect(screen.queryByLabelText('Distance')).toBeNull();
  });

  test('leaves its distance in the field when unlinked', async () => {
    await openFull();
    await linkRoute();
    await press('Change the distance');

    await press('Change');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('439');
  });

  test('is unlinked once the user confirms a change of distance', async () => {
    const services = await openFull();
    await linkRoute();
    await press('Change the distance');
    await press('Change');

    await fillInput('Distance', '450');

    expect(await saveResult(services)).toMatchObject({
      distanceKm: '450',
      route: null,
      polyline: null,
    });
  });
});

describe('the toll estimate', () => {
  const getTolls = () => screen.getByLabelText('Tolls');

  beforeEach(async () => {
    await openFull();
    await linkRoute();
  });

  test('fills nothing until tapped', () => {
    expect(getTolls()).toHaveDisplayValue('');
  });

  test('fills the total for the axles', async () => {
    await press(/^Use estimate/);

    expect(getTolls()).toHaveDisplayValue('50,00');
  });

  test('follows a change of vehicle', async () => {
    await press(/^Use estimate/);

    await chooseOption('Vehicle', 'Bitrem');

    expect(getTolls()).toHaveDisplayValue('70,00');
  });

  test('is cleared by a route that has no estimate', async () => {
    await press(/^Use estimate/);
    await press(/^Route and distance/);

    await press(/Estrada de terra/);

    expect(getTolls()).toHaveDisplayValue('');
  });

  test('never overwrites a typed value', async () => {
    await press(/^Use estimate/);
    await fillInput('Tolls', '55');

    await chooseOption('Vehicle', 'Bitrem');

    expect(getTolls()).toHaveDisplayValue('55');
  });
});

describe('from Result', () => {
  beforeEach(async () => {
    await openFull();
    await fillInput('Distance', '500');
    await press('See result');
  });

  test('Back returns to the filled form', async () => {
    await press('Back');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('500');
  });

  test('the form reopened with Edit still asks before it is left', async () => {
    await press('Edit');

    await press('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  test('Back after Save leaves the flow', async () => {
    await press('Save');

    await press('Back');

    expect(screen.getByText('Latest calculations')).toBeVisible();
  });
});
