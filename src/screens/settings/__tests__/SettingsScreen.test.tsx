import { screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildVehicle } from '../../../testing/records';
import { fillInput, press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

async function openSettings(options) {
  const services = await renderApp(options);
  await press('Settings');
  return services;
}

async function openSettingsOn(date) {
  const services = createTestServices();
  services.clock.getNow.mockReturnValue(date);
  await openSettings({ services });
}

async function readSettings(services) {
  return (await openTestStores(services)).settings.getValue();
}

describe('default costs', () => {
  test.each([
    ['Diesel', 'R$ 6.499', 'dieselPrice', '6.499', 'R$ 6,499/l'],
    ['Consumption', '3,2', 'consumptionKmL', '3.2', '3,2 km/l'],
    ['Per-km costs', '2,20', 'otherPerKm', '2.2', 'R$ 2,20/km'],
    ['Ad valorem', '0.3%', 'adValoremPct', '0.3', '0,3%'],
    ['Margin on cost', '', 'marginPct', '0', '0%'],
  ])('saves %s typed as %j', async (label, text, name, storedValue, shownValue) => {
    const services = await openSettings();

    await press(new RegExp(`^${label}`));
    await fillInput(label, text);
    await press('Save');

    expect(screen.getByRole('button', { name: `${label}: ${shownValue}` })).toBeVisible();
    expect((await readSettings(services))[name]).toBe(storedValue);
  });

  test('refuses a value out of range', async () => {
    const { storage } = await openSettings();

    await press(/^Diesel/);
    await fillInput('Diesel', '736');
    await press('Save');

    expect(screen.getByText('Enter a value from 0,01 to R$ 50,00/l')).toBeOnTheScreen();
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('a failed write shows an error and keeps the typed value', async () => {
    const { storage } = await openSettings();
    storage.setMany.mockRejectedValue(new Error('disk full'));

    await press(/^Diesel/);
    await fillInput('Diesel', '6,5');
    await press('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Diesel')).toHaveDisplayValue('6,5');
  });
});

describe('fleet', () => {
  test('saves the default vehicle', async () => {
    const services = await openSettings({ seed: stores => stores.vehicles.save(buildVehicle()) });

    await press('Default vehicle: None');
    await press(/Bitrem graneleiro/, 'radio');

    expect((await readSettings(services)).defaultVehicleId).toBe('vehicle-1');
  });

  test('with no vehicle, the default vehicle row opens the form', async () => {
    await openSettings();

    await press('Default vehicle: None');

    expect(screen.getByRole('heading', { name: 'New vehicle' })).toBeVisible();
  });

  test('toggles favourite modalities', async () => {
    await openSettings({ seed: stores => stores.settings.update({ favouriteModalities: ['C'] }) });

    await press(/^Favourite modalities/);
    await press(/D · High/, 'checkbox');
    await press(/B · Full/, 'checkbox');
    await press(/C · High/, 'checkbox');
    await press('Done');

    expect(screen.getByRole('button', { name: 'Favourite modalities: B, D' })).toBeVisible();
  });

  test('a favourite that fails to save stays unchecked, with an error', async () => {
    const { storage } = await openSettings();
    storage.setMany.mockRejectedValue(new Error('disk full'));

    await press(/^Favourite modalities/);
    await press(/B · Full/, 'checkbox');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /B · Full/ })).not.toBeChecked();
  });
});

describe('ANTT table', () => {
  test('names the edition of each modality', async () => {
    await openSettings();

    expect(screen.getByText('In force')).toBeVisible();
    expect(screen.getByText('Tables A and B · since 6 Jan 2027')).toBeVisible();
    expect(screen.getByText('Tables C and D · since 30 Sep 2026')).toBeVisible();
  });

  test('shows one edition when it has every modality', async () => {
    await openSettingsOn(new Date(2026, 9, 15));

    expect(screen.getByText('Tables A, B, C and D · since 30 Sep 2026')).toBeVisible();
  });

  test('is marked once a revision is overdue', async () => {
    await openSettingsOn(new Date(2099, 6, 21));

    expect(screen.getByText('May be outdated')).toBeVisible();
    expect(screen.queryByText('In force')).toBeNull();
  });

  test('blames the clock when it predates every edition', async () => {
    await openSettingsOn(new Date(2010, 0, 1));

    expect(screen.getByText(/Correct the date/)).toBeVisible();
  });
});

describe('general', () => {
  test('shows the quote issuer’s name', async () => {
    await openSettings({ seed: stores => stores.issuer.update({ name: 'Transportes Exemplo' }) });

    expect(screen.getByRole('button', { name: 'Quote issuer: Transportes Exemplo' })).toBeVisible();
  });

  test('switches the language at once', async () => {
    await openSettings();

    await press(/^Language/);
    await press('Português', 'radio');

    expect(screen.getByRole('heading', { name: 'Custos padrão' })).toBeVisible();
  });

  test('goes back to the phone’s language', async () => {
    await renderApp({ seed: stores => stores.preferences.update({ language: 'pt-BR' }) });
    await press('Ajustes');

    await press(/^Idioma/);
    await press('Igual ao celular', 'radio');

    expect(screen.getByRole('heading', { name: 'Default costs' })).toBeVisible();
  });
});
