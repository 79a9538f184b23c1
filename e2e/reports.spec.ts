import { expect } from '@playwright/test';
import { formatAmount } from '../src/domain/decimal';
import { buildLongestRoute, buildQuoteDetails, TEST_ISSUER } from '../src/testing/quoteRecords';
import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRoute,
  buildRouteCalculation,
  buildVehicle,
  TRIP_COSTS,
} from '../src/testing/records';
import { test } from './support/app';
import { downloadPdf } from './support/pdf';
import { openPdfPreview } from './support/pdfPreview';

test('acceptance 10: a route-based calculation gives a complete PDF, which is shared', async ({
  app,
}) => {
  await app.setControls({ isOffline: true });
  await openPdfPreview(app, buildRouteCalculation());

  const pdf = await downloadPdf(app, 'Share');

  expect(pdf.text).toMatch(/São Paulo, SP.*Taubaté, SP.*Rio de Janeiro, RJ/);
  expect(pdf.text).toContain('Total distance 439 km');
  expect(pdf.text).toMatch(/Costs Fuel .* R\$ 1\.615,52 .* Total cost R\$ 3\.721,32/);
  expect(pdf.text).toContain('Final freight R$ 5.307,36');
  expect(pdf.text).toContain('Comparison per km R$ 12,09 per tonne R$ 143,44');
  expect(pdf.text).toMatch(/Financial summary .* Profit R\$ 1\.586,04/);
  expect(pdf.images).toHaveLength(1);
  expect(pdf.images[0].routePixelCount).toBeGreaterThan(5000);
  expect((await app.getShared()).file).toMatchObject({
    name: 'Freight report - São Paulo - Rio de Janeiro.pdf',
    mimeType: 'application/pdf',
  });
});

test('the client quote holds no cost, margin or profit, in its text or its markup', async ({
  app,
}) => {
  const calculation = buildRouteCalculation(buildRoute(), {
    title: 'Private title',
    costs: { ...TRIP_COSTS, deadheadKm: '60' },
  });
  const { fuelCost, otherCost, insuranceCost, deadheadCost, totalCost, priceWithMargin, profit } =
    calculation.result;
  const amounts = [
    fuelCost,
    otherCost,
    insuranceCost,
    deadheadCost,
    totalCost,
    priceWithMargin,
    profit,
  ];
  await openPdfPreview(app, calculation, { issuer: TEST_ISSUER });
  await app.choose('Client quote');
  await app.press('Create quote');
  await app.fill('Client', 'Cliente Exemplo');
  await app.fill('ICMS (optional)', '12');
  await app.press('Save');

  const pdf = await downloadPdf(app, 'Share');

  const markup = await app.page.locator('iframe').getAttribute('srcdoc');
  expect(pdf.text).toMatch(/R\$ 4\.407,36 .*R\$ 900,00 .*R\$ 723,73 Total R\$ 6\.031,09/);
  expect(pdf.text).not.toMatch(/cost|margin|profit|fuel|20%/i);
  for (const privateText of [...amounts.map(formatAmount), '7,36/l', 'Private title']) {
    expect(pdf.text + pdf.name + markup).not.toContain(privateText);
  }
});

test('a quote keeps its number after a restart', async ({ app }) => {
  const calculation = buildQuickCalculation();
  await openPdfPreview(app, calculation, { issuer: TEST_ISSUER });
  await app.choose('Client quote');
  await app.press('Create quote');
  await app.fill('Client', 'Cliente Exemplo');
  await app.press('Save');
  await app.getButton('Edit quote').waitFor();

  await app.restart();
  await app.press(new RegExp(calculation.title));
  await app.press('Generate PDF');

  expect((await downloadPdf(app, 'Save to files')).name).toBe('Quote 0001 - Cliente Exemplo.pdf');
});

test('an ordinary trip with an offer fits one A4 page in both documents', async ({ app }) => {
  const calculation = buildRouteCalculation(buildRoute(), {
    vehicle: buildVehicle(),
    costs: { ...TRIP_COSTS, deadheadKm: '60' },
    offer: {
      amount: '150',
      unit: 'perTonne',
      includesTolls: true,
      tolls: null,
      weightT: null,
      volumeM3: null,
    },
    quote: buildQuoteDetails({ icmsPct: '12', notes: 'First line\nSecond line' }),
  });
  await openPdfPreview(app, calculation, { issuer: TEST_ISSUER });

  for (const documentName of ['Report', 'Client quote']) {
    await app.choose(documentName);
    const pdf = await downloadPdf(app, 'Share');

    expect(pdf.pages).toHaveLength(1);
    expect(pdf.sizeMm).toEqual([210, 297]);
  }
});

test('a route of 15 points breaks pages between sections', async ({ app }) => {
  await openPdfPreview(app, buildRouteCalculation(buildLongestRoute()));

  const { pages } = await downloadPdf(app, 'Share');

  expect(pages[0]).toMatch(/Armazém 1, SP.*Armazém 15, SP/);
  expect(pages[1]).toMatch(/^(How the floor was worked out|Comparison|Financial summary)/);
});

test('a title with markup prints as typed and gives a safe file name', async ({ app }) => {
  const title = '<b>SC→SP & "cia"</b> ../a/b';
  await openPdfPreview(app, buildFullCalculation({ title }));

  const pdf = await downloadPdf(app, 'Save to files');

  expect(pdf.text).toContain(title);
  expect(pdf.name).toBe('Freight report - b SC-SP cia b a b.pdf');
});

test('a failed snapshot gives a report without the image', async ({ app }) => {
  await app.setControls({ faults: ['snapshot'] });
  await openPdfPreview(app, buildRouteCalculation());

  const pdf = await downloadPdf(app, 'Share');

  expect(pdf.text).toContain('Taubaté, SP');
  expect(pdf.images).toEqual([]);
});

test('the preview fits the screen and zooms', async ({ app }) => {
  await openPdfPreview(app, buildFullCalculation());
  const getWidth = async () => (await app.page.locator('iframe').boundingBox())?.width;
  await expect.poll(getWidth).toBeCloseTo(390);

  await app.press('Zoom in');

  await expect.poll(getWidth).toBeGreaterThan(800);
});
