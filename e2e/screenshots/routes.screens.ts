import type { TFunction } from 'i18next';
import type { Route } from '../../src/domain/route';
import { buildRoute } from '../../src/testing/records';
import type { AppDriver } from '../support/app';
import { test } from './capture';

const LONG_LABEL =
  'Avenida Presidente Juscelino Kubitschek, Vila Industrial, São José dos Campos, SP';
const DETOUR_INDEXES = [1, 3, 6, 9, 11];

const LARGEST_ROUTE = buildRoute({
  id: 'route-2',
  name: 'Entregas do Vale do Paraíba com retorno pela Baixada Fluminense, toda quinta',
  points: Array.from({ length: 15 }, (_, index): Route['points'][number] => {
    const viaKind = DETOUR_INDEXES.includes(index) ? 'detour' : 'stop';
    return {
      kind: index === 0 ? 'origin' : index === 14 ? 'destination' : viaKind,
      label: index % 7 === 0 ? LONG_LABEL : 'Pindamonhangaba, SP',
      lat: -23.55 + index * 0.07,
      lon: -46.63 + index * 0.24,
    };
  }),
  distanceKm: 9876.5,
  durationMin: 9123,
  accessDistanceKm: 612.4,
  tolls: {
    plazas: [
      {
        name: 'P4 Seropédica (Viúva Graça), sentido norte',
        road: 'BR-465',
        pricePerAxle: 17.2,
        tariffDate: null,
      },
      { name: 'Valinhos', road: null, pricePerAxle: null, tariffDate: null },
    ],
    statesWithoutData: ['AC', 'AL', 'AM', 'AP', 'CE', 'MA', 'PA', 'PB', 'PI', 'RN', 'RR', 'SE'],
    crossedStatesWithoutData: ['MA', 'PA'],
  },
});

async function pickPlace(app: AppDriver, t: TFunction, label: string) {
  await app.fill(t('placeSearch.label'), label);
  await app.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

async function openSearch(app: AppDriver, t: TFunction) {
  await app.press(new RegExp(`^${t('planner.pointNames.origin')}`));
}

async function planEnds(app: AppDriver, t: TFunction, origin: string, destination: string) {
  await app.press(t('home.newRoute'));
  await openSearch(app, t);
  await pickPlace(app, t, origin);
  await pickPlace(app, t, destination);
}

test('routes list', async ({ app, t, capture }) => {
  await app.openTab(t('tabs.RoutesTab'));
  await capture('routes-empty');
  await app.seed({ routes: [buildRoute(), LARGEST_ROUTE] });
  await app.openTab(t('tabs.RoutesTab'));
  await capture('routes-filled');
  for (const [fault, name] of [
    ['storageStall', 'routes-loading'],
    ['storageRead', 'routes-failed'],
  ] as const) {
    await app.setControls({ faults: [] });
    await app.restart();
    await app.setControls({ faults: [fault] });
    await app.openTab(t('tabs.RoutesTab'));
    await capture(name);
  }
});

test('new route', async ({ app, t, capture }) => {
  await app.press(t('home.newRoute'));
  await capture('planner-empty');
  await app.press(t('actions.back'));
  await planEnds(app, t, 'São Paulo, SP', 'Rio de Janeiro, RJ');
  await app.press(t('planner.add.stop'));
  await pickPlace(app, t, 'Taubaté, SP');
  await capture('planner-ready');
  await app.press(t('planner.calculate'));
  await app.getButton(t('planner.save')).waitFor();
  await capture('planner-result');
  await app.press(t('planner.expandMap'));
  await capture('planner-map');
  await app.press(t('actions.back'));
  await app.press(t('planner.save'));
  await capture('planner-name');
  await app.press(t('actions.close'));
  await app.press(t('actions.back'));
  await capture('planner-discard');
});

test('place search', async ({ app, t, capture }) => {
  const label = t('placeSearch.label');
  await app.press(t('home.newRoute'));
  await openSearch(app, t);
  await capture('search-empty');
  await app.fill(label, 'avenida');
  await app
    .getButton(/^Avenida/)
    .first()
    .waitFor();
  await capture('search-suggestions');
  await app.fill(label, 'xyzxyz');
  await app.getText(t('placeSearch.noMatchTitle')).waitFor();
  await capture('search-no-match');
  await app.setControls({ routingMode: 'fail' });
  await app.fill(label, 'santos');
  await app.getText(t('placeSearch.failedTitle')).waitFor();
  await capture('search-failed');
  await app.setControls({ routingMode: 'timeout' });
  await app.fill(label, 'campinas');
  await capture('search-loading');
  await app.press(t('actions.close'));
  await capture('planner-not-picked');
});

test('recent places', async ({ app, t, capture }) => {
  await planEnds(app, t, 'Campinas, SP', 'Santos, SP');
  await app.restart();
  await app.press(t('home.newRoute'));
  await openSearch(app, t);
  await capture('search-recent');
  await app.setControls({ isOffline: true });
  await capture('search-offline');
});

test('route failures', async ({ app, t, capture }) => {
  await planEnds(app, t, 'Santos, SP', 'Santos, SP');
  await app.press(t('planner.calculate'));
  await app.getButton(t('planner.typeDistance')).waitFor();
  await capture('planner-too-short');
  for (const [routingMode, name] of [
    ['empty', 'planner-no-route'],
    ['fail', 'planner-failed'],
    ['timeout', 'planner-calculating'],
  ] as const) {
    await app.setControls({ routingMode });
    await app.press(t('planner.calculate'));
    await capture(name);
  }
  await app.getButton(t('planner.calculate')).waitFor();
  await app.setControls({ isOffline: true });
  await capture('planner-offline');
});

test('saved route', async ({ app, t, capture }) => {
  await app.seed({ routes: [LARGEST_ROUTE] });
  await app.openTab(t('tabs.RoutesTab'));
  await app.press(/^Entregas/);
  await capture('planner-largest');
  await app.press(t('planner.movePoint', { name: t('planner.pointNames.stop', { number: 1 }) }));
  await capture('planner-move');
  await app.press(t('actions.close'));
  await app.press(t('planner.moreActions'));
  await capture('planner-menu');
  await app.press(t('planner.delete'));
  await capture('planner-delete');
});
