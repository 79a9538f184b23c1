import { screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildVehicle } from '../../../testing/records';
import { fillInput, press, renderApp } from '../../../testing/renderApp';

const seedVehicle = stores => stores.vehicles.save(buildVehicle());

async function openForm(buttonName, seed) {
  const services = await renderApp({ seed });
  await press('Settings');
  await press(/^Vehicles/);
  await press(buttonName);
  return services;
}

const openNewForm = seed => openForm('Add vehicle', seed);
const openEditForm = (seed = seedVehicle) => openForm(/^Bitrem graneleiro/, seed);

async function readFleet(services) {
  const { vehicles, settings } = await openTestStores(services);
  return { vehicles: vehicles.store.getState().records, ...settings.getValue() };
}

test('stores every field', async () => {
  const services = await openNewForm();

  await fillInput('Name', ' Carreta frigorífica ');
  await fillInput('Plate', 'abc 1234');
  await press('6 axles', 'radio');
  await fillInput('Consumption', '2,3');
  await press('Refrigerated', 'switch');
  await fillInput('Refrigeration cost', '28,50');
  await press('Save');

  expect((await readFleet(services)).vehicles).toMatchObject([
    {
      name: 'Carreta frigorífica',
      plate: 'ABC-1234',
      axles: 6,
      consumptionKmL: '2.3',
      refrigerated: true,
      refrigerationCostPerHour: '28.5',
    },
  ]);
});

test('returns to the list after saving, without asking', async () => {
  await openNewForm();

  await fillInput('Name', 'Toco');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeVisible();
  expect(screen.getByText('Toco')).toBeOnTheScreen();
});

test('starts from the default consumption', async () => {
  await openNewForm(stores => stores.settings.update({ consumptionKmL: '3.1' }));

  expect(screen.getByLabelText('Consumption')).toHaveDisplayValue('3,1');
});

test.each([
  ['Name', '  ', 'Fill in this field'],
  ['Name', 'x'.repeat(41), 'Use up to 40 characters'],
  ['Plate', 'AB-123', 'Use 7 letters and digits, like ABC1D23 or ABC-1234'],
  ['Consumption', '11', 'Enter a value from 0,5 to 10 km/l'],
])('refuses %s %j', async (label, text, message) => {
  const services = await openEditForm();

  await fillInput(label, text);
  await press('Save');

  expect(screen.getByText(message)).toBeVisible();
  expect((await readFleet(services)).vehicles).toEqual([buildVehicle()]);
});

test('ignores the refrigeration cost once the vehicle is not refrigerated', async () => {
  const services = await openEditForm();
  await press('Refrigerated', 'switch');
  await fillInput('Refrigeration cost', 'abc');

  await press('Refrigerated', 'switch');
  await fillInput('Name', 'Bitrem');
  await press('Save');

  expect((await readFleet(services)).vehicles).toMatchObject([
    { name: 'Bitrem', refrigerationCostPerHour: '0' },
  ]);
});

test('the first vehicle becomes the default', async () => {
  const services = await openNewForm();

  await fillInput('Name', 'Toco');
  await press('Save');

  const { vehicles, defaultVehicleId } = await readFleet(services);
  expect(defaultVehicleId).toBe(vehicles[0].id);
});

test('a later vehicle does not offer to become the default', async () => {
  await openNewForm(seedVehicle);

  expect(screen.getByRole('switch', { name: 'Default vehicle' })).not.toBeChecked();
});

test('switching the default off clears it', async () => {
  const services = await openEditForm(async stores => {
    await seedVehicle(stores);
    await stores.settings.update({ defaultVehicleId: 'vehicle-1' });
  });

  await press('Default vehicle', 'switch');
  await press('Save');

  expect((await readFleet(services)).defaultVehicleId).toBeNull();
});

test.each([0, 1])('saving again after write %i fails stores one default vehicle', async index => {
  const services = await openNewForm();
  const { setMany } = services.storage;
  if (index === 1) {
    setMany.mockImplementationOnce(setMany.getMockImplementation());
  }
  setMany.mockRejectedValueOnce(new Error('disk full'));
  await fillInput('Name', 'Toco');
  await press('Save');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

  await press('Save');

  const { vehicles, defaultVehicleId } = await readFleet(services);
  expect(vehicles).toMatchObject([{ id: defaultVehicleId, name: 'Toco' }]);
});

test('asks before leaving with edits', async () => {
  await openNewForm();

  await fillInput('Name', 'Toco');
  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('leaves an untouched form without asking', async () => {
  await openNewForm();

  await press('Back');

  expect(screen.getByText('No vehicles yet')).toBeVisible();
});

test('deleting the edited vehicle returns to the list', async () => {
  await openEditForm();
  await fillInput('Name', 'Edited');

  await press('Delete Bitrem graneleiro');
  await press('Delete');

  expect(screen.getByText('No vehicles yet')).toBeVisible();
});
