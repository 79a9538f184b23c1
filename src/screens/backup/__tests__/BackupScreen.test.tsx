import { screen } from '@testing-library/react-native';
import backupV1 from '../../../stores/__tests__/fixtures/backupV1.json';
import { importBackup } from '../../../stores/backup';
import { buildQuickCalculation, buildVehicle } from '../../../testing/records';
import { press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

const BACKUP_TEXT = JSON.stringify(backupV1);

async function openBackup(options) {
  const services = await renderApp(options);
  await press('Settings');
  await press('Backup');
  services.storage.setMany.mockClear();
  return services;
}

async function pickFile({ files }, text) {
  files.pickTextFile.mockResolvedValue({ status: 'picked', text });
  await press('Choose file');
}

describe('export', () => {
  test('saves a dated file with the records', async () => {
    const { files } = await openBackup({
      seed: stores => stores.calculations.save(buildQuickCalculation()),
    });

    await press('Save file');

    const [text, name] = files.createTextFile.mock.lastCall;
    expect(name).toBe('frete-firme-backup-2027-01-10.json');
    expect(JSON.parse(text).records.calculations).toEqual([buildQuickCalculation()]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('claims nothing when the user cancels', async () => {
    const { files } = await openBackup();
    files.saveFile.mockResolvedValue('cancelled');

    await press('Save file');

    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  test('shares the file', async () => {
    const { sharing } = await openBackup();

    await press('Share');

    expect(sharing.shareFile.mock.lastCall).toMatchObject([{ mimeType: 'application/json' }]);
  });

  test('says that an unreadable record was left out', async () => {
    const services = createTestServices();
    services.storage.entries.set('route:damaged', '{');
    await openBackup({ services });

    await press('Save file');

    expect(screen.getByText(/1 item could not be read and was left out/)).toBeVisible();
  });

  test('shows an error when the file cannot be written', async () => {
    const { files } = await openBackup();
    files.createTextFile.mockRejectedValue(new Error('disk full'));

    await press('Save file');

    expect(screen.getByText(/Could not create the backup/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('shows what it will change before it writes', async () => {
    const olderVehicle = buildVehicle({ updatedAt: '2026-01-01T00:00:00.000Z' });
    const services = await openBackup({ seed: stores => stores.vehicles.restore([olderVehicle]) });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('3 new')).toBeOnTheScreen();
    expect(screen.getByText('1 new, 1 updated')).toBeOnTheScreen();
    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  test('lists the imported calculations on Home', async () => {
    await pickFile(await openBackup(), BACKUP_TEXT);

    await press('Import');
    await press('Home');

    expect(screen.getByText('Café para o Rio')).toBeVisible();
  });

  test('confirms in the imported language', async () => {
    const text = BACKUP_TEXT.replace('"language":"en"', '"language":"pt-BR"');
    await pickFile(await openBackup(), text);

    await press('Import');

    expect(screen.getByText('Cópia restaurada')).toBeOnTheScreen();
  });

  test('can be continued after a failed write', async () => {
    const services = await openBackup();
    await pickFile(services, BACKUP_TEXT);
    services.storage.setMany.mockRejectedValueOnce(new Error('disk full'));
    await press('Import');
    expect(screen.getByText(/The import stopped midway/)).toBeOnTheScreen();

    await press('Import');

    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  });

  test('says when the phone already has everything', async () => {
    const services = await openBackup({ seed: stores => importBackup(stores, backupV1) });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('Nothing to import')).toBeVisible();
  });

  test.each([
    [/is not a Frete Firme backup/, 'name;km'],
    [/is empty/, ''],
    [/is incomplete or damaged/, BACKUP_TEXT.slice(0, -20)],
    [/from a newer version/, BACKUP_TEXT.replace('"backupVersion":1', '"backupVersion":2')],
    [/at records\.calculations\[0\]\.axles/, BACKUP_TEXT.replace('"axles":5', '"axles":8')],
  ])('refuses a file with %s, and changes nothing', async (message, text) => {
    const services = await openBackup();

    await pickFile(services, text);

    expect(screen.getByText(message)).toBeVisible();
    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  test('refuses a file over the size limit', async () => {
    const { files } = await openBackup();
    files.pickTextFile.mockResolvedValue({ status: 'tooLarge' });

    await press('Choose file');

    expect(screen.getByText('It is over 64 MB, the limit of a backup.')).toBeVisible();
  });

  test('shows an error when the file cannot be read', async () => {
    const { files } = await openBackup();
    files.pickTextFile.mockRejectedValue(new Error('I/O error'));

    await press('Choose file');

    expect(screen.getByText(/Could not open the file/)).toBeOnTheScreen();
  });
});
