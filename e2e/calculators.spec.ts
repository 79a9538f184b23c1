import { expect } from '@playwright/test';
import { buildFullCalculation, buildQuickCalculation } from '../src/testing/records';
import { test } from './support/app';

const getPanel = app => app.page.getByTestId('amount-panel').filter({ visible: true });

async function openCalculator(app, name, fields) {
  await app.press(name);
  for (const [label, text] of Object.entries(fields)) {
    await app.fill(label, text);
  }
}

test('acceptance 1: a fresh install shows no calculations', async ({ app }) => {
  await expect(app.getText('No calculations yet')).toBeVisible();
  for (const name of ['Quick calculation', 'Full calculation', 'New route']) {
    await expect(app.getButton(name)).toBeVisible();
  }
});

test('acceptance 2: the quick floor is CCD × 500 + CC', async ({ app }) => {
  await openCalculator(app, 'Quick calculation', { Distance: '500' });

  await expect(app.getButton('Cargo type: General cargo')).toBeVisible();
  await expect(getPanel(app)).toContainText('Table AR$ 4.041,40');
});

test('acceptance 3: changing the axles updates the floor', async ({ app }) => {
  await openCalculator(app, 'Quick calculation', { Distance: '500' });

  await app.choose('6 axles');

  await expect(getPanel(app)).toContainText('R$ 4.401,39');
});

test('acceptance 6: 1,000 km at 2.5 km/l and R$ 6/l costs R$ 2.400,00 of fuel', async ({ app }) => {
  await openCalculator(app, 'Full calculation', {
    Distance: '1,000',
    Consumption: '2.5',
    Diesel: '6',
    'Margin on cost': '0',
  });

  await app.press('See result');

  await expect(app.getText(/^FuelR\$\s2\.400,00$/)).toBeVisible();
});

test('acceptance 7: a price under the floor is raised to it, with a warning', async ({ app }) => {
  await openCalculator(app, 'Full calculation', { Distance: '500' });

  await app.press('See result');

  await expect(getPanel(app)).toContainText('R$ 4.041,40');
  await expect(
    app.getText('Your price with margin, R$ 1.766,40, is below the minimum'),
  ).toBeVisible();
});

test('acceptance 8: a weight of 0 hides the rate per tonne', async ({ app }) => {
  await openCalculator(app, 'Full calculation', { Distance: '500', Weight: '0', Volume: '50' });

  await app.press('See result');

  await expect(app.getText(/^per m³$/)).toBeVisible();
  await expect(app.getText(/^per tonne$/)).toHaveCount(0);
});

test('acceptance 9: a distance of 0 blocks the result', async ({ app }) => {
  await openCalculator(app, 'Full calculation', { Distance: '0', Volume: '50' });

  await app.press('See result');

  await expect(app.getText('Enter a value from 1 to 10.000 km')).toBeInViewport();
  await expect(getPanel(app)).toHaveCount(0);
});

test('acceptance 11: a new default diesel price fills only new calculations', async ({ app }) => {
  await app.seed({ calculations: [buildFullCalculation()] });
  await app.openTab('Settings');
  await app.press(/^Diesel/);
  await app.fill('Diesel', '6,50');
  await app.press('Save');
  await app.openTab('Home');

  await app.press('Full calculation');
  await expect(app.getInput('Diesel')).toHaveValue('6,50');

  await app.press('Back');
  await app.press(/Sorriso/);
  await expect(app.getText(/^FuelR\$\s3\.937,60$/)).toBeVisible();
});

test('acceptance 12: a deleted calculation is gone after a restart', async ({ app }) => {
  await app.seed({ calculations: [buildFullCalculation(), buildQuickCalculation()] });
  await app.openTab('Calculations');
  await app.swipeLeft(/^Sorriso/);

  await app.press('Delete Sorriso → Miritituba');
  await app.press('Delete');
  await expect(app.getText('Calculation deleted')).toBeVisible();
  await app.restart();
  await app.openTab('Calculations');

  await expect(app.getButton(/^Paletes/)).toBeVisible();
  await expect(app.getText('Sorriso')).toHaveCount(0);
});

test('a saved calculation is found after a restart', async ({ app }) => {
  await openCalculator(app, 'Quick calculation', { Distance: '500' });
  await app.getButton('Save').dblclick();
  await expect(app.getText('Calculation saved')).toBeVisible();

  await app.restart();

  await expect(app.getButton(/General cargo, 5 axles.*4\.041,40/)).toHaveCount(1);
});

test('on the soy trip, R$ 270/t with tolls is short and R$ 282,40/t is the counter-offer', async ({
  app,
  page,
}) => {
  await openCalculator(app, 'Full calculation', {
    Distance: '1.070',
    Consumption: '2',
    Tolls: '900',
    'Cargo value': '80.000',
    'Ad valorem': '0,3',
    'Per-km costs': '2,20',
    Weight: '37',
    Volume: '50',
  });
  await app.press(/^Cargo type/);
  await app.choose(/^Solid bulk/);
  await app.choose('7 axles');
  await app.press('See result');
  await expect(getPanel(app)).toContainText('R$ 10.448,68');

  await app.press(/^How the offer is paid/);
  await app.choose('Per tonne');
  await app.fill('Offer amount', '270');
  await page.getByRole('switch', { name: 'The amount includes tolls' }).click();

  await expect(page.getByRole('status')).toContainText('Below the floorR$ 458,68 short');
  await expect(page.getByRole('status')).toContainText('Legal minimum, with tollsR$ 282,40/t');
});
