import { buildLongestRoute, buildQuoteDetails, TEST_ISSUER } from '../../src/testing/quoteRecords';
import {
  buildQuickCalculation,
  buildRoute,
  buildRouteCalculation,
  buildVehicle,
  TRIP_COSTS,
} from '../../src/testing/records';
import { openPdfPreview } from '../support/pdfPreview';
import { test } from './capture';

const TRIP = buildRouteCalculation(buildRoute(), { vehicle: buildVehicle() });

test('report', async ({ app, t, capture }) => {
  await openPdfPreview(app, TRIP, { buttonName: t('result.generatePdf') });
  await app.getButton(t('pdfPreview.share')).waitFor();
  await capture('pdf-report');
  await app.setControls({ faults: ['pdf'] });
  await app.press(t('pdfPreview.share'));
  await capture('pdf-failed');
  await app.setControls({ faults: [] });
  await app.page.route('/render-pdf', () => {});
  await app.press(t('actions.retry'));
  await capture('pdf-generating');
});

test('report whose map never loads', async ({ app, t, capture }) => {
  await app.page.route(/tiles\/.*\.png/, () => {});
  await openPdfPreview(app, TRIP, { buttonName: t('result.generatePdf') });
  await capture('pdf-preparing-map');
  await app.getButton(t('pdfPreview.retryMap')).waitFor();
  await capture('pdf-without-map');
});

test('first quote', async ({ app, t, capture }) => {
  await openPdfPreview(app, buildQuickCalculation(), { buttonName: t('result.generatePdf') });
  await capture('pdf-quick-report');
  await app.choose(t('pdfPreview.kinds.quote'));
  await capture('quote-no-issuer');

  await app.press(t('pdfPreview.noIssuer.action'));
  await capture('issuer-empty');
  await app.fill(t('issuerForm.taxId'), '123');
  await app.fill(t('issuerForm.rntrc'), '123');
  await app.fill(t('issuerForm.phone'), '123');
  await app.press(t('actions.save'));
  await capture('issuer-errors');
  for (const field of ['name', 'taxId', 'rntrc', 'phone'] as const) {
    await app.fill(t(`issuerForm.${field}`), TEST_ISSUER[field]);
  }
  await capture('issuer-filled');
  await app.press(t('actions.save'));

  await app.getText(t('issuerForm.saved')).waitFor();
  await app.getText(t('issuerForm.saved')).waitFor({ state: 'hidden' });
  await capture('quote-no-client');
  await app.press(t('pdfPreview.noQuote.action'));
  await app.fill(t('quoteDocument.client'), 'Cliente Exemplo S.A.');
  await app.fill(t('quoteForm.icms'), '12');
  await capture('quote-form');
  await app.press(t('actions.save'));
  await capture('pdf-quote');
});

test('expired quote with long names and large amounts', async ({ app, t, capture }) => {
  const calculation = buildRouteCalculation(buildLongestRoute(), {
    freightDate: '2026-08-01',
    costs: { ...TRIP_COSTS, cargoValue: '100000000', adValoremPct: '10' },
    quote: buildQuoteDetails({
      issuedOn: '2026-08-01',
      validUntil: '2026-08-08',
      clientName:
        'Cooperativa Agroindustrial Exemplo dos Produtores de Grãos do Vale Exemplo Ltda.',
    }),
  });
  await openPdfPreview(app, calculation, {
    issuer: TEST_ISSUER,
    buttonName: t('result.generatePdf'),
  });
  await app.getButton(t('pdfPreview.share')).waitFor();
  await capture('quote-expired');
});
