import { expect } from '@playwright/test';
import { buildVehicle } from '../src/testing/records';
import { test } from './support/app';

test('a default cost is kept after a restart', async ({ app }) => {
  await app.openTab('Settings');

  await app.press(/^Margin on cost/);
  await app.fill('Margin on cost', '32.5');
  await app.getInput('Margin on cost').press('Enter');
  await expect(app.getButton('Margin on cost: 32,5%')).toBeVisible();
  await app.restart();

  await app.openTab('Settings');
  await expect(app.getButton('Margin on cost: 32,5%')).toBeVisible();
});

test('the chosen language is kept after a restart', async ({ app }) => {
  await app.openTab('Settings');

  await app.press(/^Language/);
  await app.choose('Português');
  await expect(app.getButton('Idioma: Português')).toBeVisible();
  await app.restart();

  await expect(app.getText('Nenhum cálculo ainda')).toBeVisible();
});

test('the first vehicle is the default after a restart', async ({ app }) => {
  await app.openTab('Settings');
  await app.press(/^Vehicles/);

  await app.press('Add vehicle');
  await app.fill('Name', 'Carreta LS');
  await app.fill('Plate', 'abc 1d23');
  await app.choose('6 axles');
  await expect(app.getInput('Plate')).toHaveValue('ABC1D23');
  await app.press('Save');
  await expect(app.getButton(/^Carreta LS/)).toContainText('6 axles');
  await app.restart();

  await app.openTab('Settings');
  await expect(app.getButton('Default vehicle: Carreta LS')).toBeVisible();
});

test('adding a vehicle from the Full calculator keeps what was typed there', async ({ app }) => {
  await app.press(/^Full calculation/);
  await app.fill('Distance', '640');

  await app.press(/^Vehicle/);
  await app.press(/Add a vehicle/);
  await app.fill('Name', 'Carreta LS');
  await app.press('Save');

  await expect(app.getInput('Distance')).toHaveValue('640');
});

test('a swiped default vehicle is deleted only after the default changes', async ({ app }) => {
  await app.seed({ vehicles: [buildVehicle()], settings: { defaultVehicleId: 'vehicle-1' } });
  await app.openTab('Settings');
  await app.press(/^Vehicles/);

  await app.swipeLeft(/^Bitrem graneleiro/);
  await app.press('Delete Bitrem graneleiro');
  await expect(app.getText('The default vehicle cannot be deleted')).toBeVisible();
  await app.press('Change default');
  await app.choose(/None/);
  await app.press('Delete');

  await expect(app.getText('No vehicles yet')).toBeVisible();
});
