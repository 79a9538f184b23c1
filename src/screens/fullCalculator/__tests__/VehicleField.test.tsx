import { screen } from '@testing-library/react-native';
import { buildVehicle } from '../../../testing/records';
import { chooseOption, fillInput, press, renderApp } from '../../../testing/renderApp';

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
  await chooseOption('Cargo type', 'Refrigerated or heated');
  await fillInput('Refrigeration cost', '35');

  await chooseOption('Vehicle', 'Bitrem');

  expect(screen.getByLabelText('Refrigeration cost')).toHaveDisplayValue('35');
});

test('dropping the vehicle restores the default consumption', async () => {
  await chooseOption('Vehicle', 'Bitrem');

  await chooseOption('Vehicle', 'Just give the axles');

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
