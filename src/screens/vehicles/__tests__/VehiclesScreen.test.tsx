import { screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildVehicle } from '../../../testing/records';
import { press, renderApp } from '../../../testing/renderApp';

async function seedFleet(stores) {
  await stores.vehicles.save(buildVehicle());
  await stores.vehicles.save(
    buildVehicle({ id: 'vehicle-2', name: 'Toco', axles: 2, plate: null }),
  );
  await stores.settings.update({ defaultVehicleId: 'vehicle-1' });
}

async function openVehicles(seed) {
  const services = await renderApp({ seed });
  await press('Settings');
  await press(/^Vehicles/);
  return services;
}

/** Deletes from the form, because Jest cannot swipe a row. The browser test swipes. */
async function requestDeletion(name) {
  await press(new RegExp(`^${name}`));
  await press(`Delete ${name}`);
}

async function readVehicleNames(services) {
  const { vehicles } = await openTestStores(services);
  return vehicles.store.getState().records.map(vehicle => vehicle.name);
}

test('says when there is no vehicle', async () => {
  await openVehicles();

  expect(screen.getByText('No vehicles yet')).toBeVisible();
});

test('shows a vehicle’s details and marks the default', async () => {
  await openVehicles(seedFleet);

  expect(screen.getByRole('button', { name: /7 axles · 2\skm\/l · ABC1D23/ })).toHaveTextContent(
    /Default/,
  );
});

test('deletes a vehicle after a confirmation', async () => {
  const services = await openVehicles(seedFleet);

  await requestDeletion('Toco');
  await press('Delete');

  expect(await readVehicleNames(services)).toEqual(['Bitrem graneleiro']);
});

test('a failed deletion shows an error and keeps the form open', async () => {
  const { storage } = await openVehicles(seedFleet);
  storage.removeMany.mockRejectedValue(new Error('I/O error'));

  await requestDeletion('Toco');
  await press('Delete');

  expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Toco');
});

test('blocks deleting the default vehicle', async () => {
  await openVehicles(seedFleet);

  await requestDeletion('Bitrem graneleiro');

  expect(screen.getByText('The default vehicle cannot be deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test.each([/Toco/, /None/])('deletes it once the default is changed to %s', async option => {
  const services = await openVehicles(seedFleet);

  await requestDeletion('Bitrem graneleiro');
  await press('Change default');
  await press(option, 'radio');
  await press('Delete');

  expect(await readVehicleNames(services)).toEqual(['Toco']);
});
