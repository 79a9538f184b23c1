import { screen } from '@testing-library/react-native';
import { buildVehicle } from '../../../testing/records';
import { fillInput, press, renderApp } from '../../../testing/renderApp';

async function choose(field, option) {
  await press(new RegExp(`^${field}:`));
  await press(new RegExp(option), 'radio');
}

async function openVehicleForm() {
  await press(/^Vehicle:/);
  await press('Add a vehicle');
}

async function saveVehicle() {
  await fillInput('Name', 'Truck novo');
  await press('Save');
}

beforeEach(async () => {
  await renderApp({ seed: stores => stores.vehicles.save(buildVehicle()) });
  await press('Full calculation');
});

test('a dry vehicle keeps a typed refrigeration cost', async () => {
  await choose('Cargo type', 'Refrigerated or heated');
  await fillInput('Refrigeration cost', '35');

  await choose('Vehicle', 'Bitrem');

  expect(screen.getByLabelText('Refrigeration cost')).toHaveDisplayValue('35');
});

test('dropping the vehicle restores the default consumption', async () => {
  await choose('Vehicle', 'Bitrem');

  await choose('Vehicle', 'Just give the axles');

  expect(screen.getByLabelText('Consumption')).toHaveDisplayValue('2,5');
});

test('a vehicle added from the picker is selected', async () => {
  await openVehicleForm();

  await saveVehicle();

  expect(screen.getByRole('button', { name: 'Vehicle: Truck novo' })).toBeVisible();
});

test('a vehicle added later in Settings is not selected', async () => {
  await openVehicleForm();
  await press('Back');
  await press('Settings');
  await press(/^Vehicles/);
  await press('Add vehicle');
  await saveVehicle();

  await press('Home');

  expect(screen.getByRole('button', { name: 'Vehicle: Just give the axles' })).toBeVisible();
});
