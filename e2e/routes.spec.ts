import { expect, type Locator } from '@playwright/test';
import { buildRoute } from '../src/testing/records';
import { type AppDriver, test } from './support/app';

const SEARCH_LABEL = 'Town, address or postcode';

async function pickPlace(app: AppDriver, label: string) {
  await app.fill(SEARCH_LABEL, label);
  await app.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

async function planEnds(app: AppDriver, origin: string, destination: string) {
  await app.press('New route');
  await app.press(/^Origin/);
  await pickPlace(app, origin);
  await pickPlace(app, destination);
}

async function openSavedRoute(app: AppDriver) {
  await app.seed({ routes: [buildRoute()] });
  await app.openTab('Routes');
  await app.press(/^São Paulo → Rio de Janeiro/);
}

async function getCenter(button: Locator) {
  await button.hover();
  const box = (await button.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragUp(app: AppDriver, handleName: string, distance: number) {
  // The list ignores a touch until 100 ms after its rows are measured, sooner than a user can act.
  await app.page.waitForTimeout(1000);
  const { x, y } = await getCenter(app.getButton(handleName));
  await app.page.mouse.down();
  // A row lifts only after a short hold.
  await app.page.waitForTimeout(500);
  await app.page.mouse.move(x, y - distance, { steps: 12 });
  await app.page.waitForTimeout(300);
  await app.page.mouse.up();
}

const getMap = (app: AppDriver) => app.page.getByTestId('route-map');

test('acceptance 4: a route with a stop is drawn, measured and saved to the list', async ({
  app,
}) => {
  await planEnds(app, 'São Paulo, SP', 'Rio de Janeiro, RJ');
  await app.press('Add stop');
  await pickPlace(app, 'Taubaté, SP');

  const responsePromise = app.page.waitForResponse('**/api/route');
  await app.press('Calculate route');
  const { distanceKm } = await (await responsePromise).json();
  const distance = `${distanceKm.toLocaleString('pt-BR')} km`;

  await expect(getMap(app)).toHaveAttribute('data-has-route', 'true');
  await expect(app.page.getByTestId('map-pin')).toHaveCount(3);
  await expect(app.getText(distance)).toBeVisible();

  await app.press('Save route');
  await app.fill('Route name', 'Dutra');
  await app.press('Save');
  await app.openTab('Routes');

  await expect(app.getButton(/^Dutra/)).toContainText('São Paulo, SP → Rio de Janeiro, RJ');
  await expect(app.getButton(/^Dutra/)).toContainText(distance);
});

test('acceptance 5: offline, the planner shows its banner and disables Calculate', async ({
  app,
}) => {
  await planEnds(app, 'São Paulo, SP', 'Rio de Janeiro, RJ');

  await app.setControls({ isOffline: true });

  await expect(app.getText('Route needs a connection; enter distance manually')).toBeVisible();
  await expect(app.getButton('Calculate route')).toBeDisabled();
  await expect(app.getButton('Origin: São Paulo, SP')).toBeVisible();
});

test('lists the toll plazas in travel order, with their sum per axle', async ({ app }) => {
  await planEnds(app, 'Rio de Janeiro, RJ', 'São Paulo, SP');
  await app.press('Calculate route');

  await expect(app.getText(/^(Arujá|Moreira César|Itatiaia)$/)).toHaveText([
    'Itatiaia',
    'Moreira César',
    'Arujá',
  ]);
  await expect(app.getText('R$ 36,00')).toBeVisible();
});

test('says that there is no road to an island', async ({ app }) => {
  await planEnds(app, 'Santos, SP', 'Fernando de Noronha, PE');
  await app.press('Calculate route');

  await expect(app.getText('No road route between these points')).toBeVisible();
});

test('asks for the distance of a route from a town to itself', async ({ app }) => {
  await planEnds(app, 'Santos, SP', 'Santos, SP');
  await app.press('Calculate route');

  await expect(app.getText('This route is under 1 km')).toBeVisible();
  await expect(app.getButton('Type the distance instead')).toBeVisible();
});

test('dragging a point reorders the route and discards its result', async ({ app }) => {
  await openSavedRoute(app);
  await expect(getMap(app)).toHaveAttribute('data-has-route', 'true');

  await dragUp(app, 'Move Stop 1', 60);

  await expect(app.getButton('Origin: Taubaté, SP')).toBeVisible();
  await expect(app.getButton('Stop 1: São Paulo, SP')).toBeVisible();
  await expect(app.getButton('Calculate route')).toBeVisible();
  await expect(getMap(app)).toHaveAttribute('data-has-route', 'false');
});

test('an unsaved route opens in the Full calculator', async ({ app }) => {
  await planEnds(app, 'São Paulo, SP', 'Rio de Janeiro, RJ');
  await app.press('Calculate route');

  await app.press('Use in calculation');

  await expect(app.page.getByRole('heading', { name: 'Full calculation' })).toBeVisible();
  await expect(app.getButton(/São Paulo → Rio de Janeiro/)).toBeVisible();
});

test('a tap on the handle moves a point without a drag', async ({ app }) => {
  await openSavedRoute(app);

  await app.press('Move Stop 1');
  await app.press('Move down');

  await expect(app.getButton('Destination: Taubaté, SP')).toBeVisible();
});

test('a saved route opens with its map while offline', async ({ app }) => {
  await app.setControls({ isOffline: true });

  await openSavedRoute(app);

  await expect(getMap(app)).toHaveAttribute('data-has-route', 'true');
  await expect(app.getButton('Use in calculation')).toBeEnabled();
});

test('a route deleted with a swipe is gone after a restart', async ({ app }) => {
  await app.seed({ routes: [buildRoute()] });
  await app.openTab('Routes');

  await app.swipeLeft(/^São Paulo → Rio de Janeiro/);
  await app.press('Delete São Paulo → Rio de Janeiro');
  await app.press('Delete');
  await expect(app.getText('Route deleted')).toBeVisible();
  await app.restart();
  await app.openTab('Routes');

  await expect(app.getText('No saved routes yet')).toBeVisible();
});
