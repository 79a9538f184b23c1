import { act, screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { buildQuoteDetails, TEST_ISSUER } from '../../../testing/quoteRecords';
import { buildFullCalculation, buildQuickCalculation } from '../../../testing/records';
import { fillInput, press } from '../../../testing/renderApp';
import { getPreviewHtml, openPreview } from './openPreview';

const EXPIRED_QUOTE = buildQuoteDetails({ issuedOn: '2027-01-02', validUntil: '2027-01-09' });

function openSavedQuote(quote, overrides = {}) {
  return openPreview(buildFullCalculation({ quote, ...overrides }), { issuer: TEST_ISSUER });
}

async function openNewQuoteForm(calculation = buildFullCalculation()) {
  const services = await openPreview(calculation, { issuer: TEST_ISSUER });
  await press('Client quote', 'radio');
  await press('Create quote');
  return services;
}

async function readStoredQuote(services) {
  return (await openTestStores(services)).calculations.findRecord('full-1').quote;
}

test('asks for the issuer first, then for the client', async () => {
  await openPreview(buildFullCalculation());
  await press('Client quote', 'radio');

  await press('Enter my details');
  await fillInput('Name or company name', 'Fretes Exemplo');
  await press('Save');

  expect(screen.getByText('Who is the quote for?')).toBeVisible();
});

test('stores a new quote with number 1, valid for a week', async () => {
  const services = await openNewQuoteForm();
  await fillInput('Client', ' Cliente Exemplo ');
  await fillInput('ICMS (optional)', '7,5');
  await fillInput('Notes (optional)', 'Pix');

  await press('Save');

  expect(await readStoredQuote(services)).toEqual({
    number: 1,
    issuedOn: '2027-01-10',
    validUntil: '2027-01-17',
    clientName: 'Cliente Exemplo',
    icmsPct: '7.5',
    notes: 'Pix',
  });
});

test('quotes a quick calculation', async () => {
  await openNewQuoteForm(buildQuickCalculation());
  await fillInput('Client', 'Cliente Exemplo');

  await press('Save');

  expect(getPreviewHtml()).toContain('No. 0001');
});

test('shows the total while the ICMS rate is typed', async () => {
  await openNewQuoteForm();

  await fillInput('ICMS (optional)', '12');

  expect(screen.getByText(/Quote total: R\$\s11\.873,50/)).toBeOnTheScreen();
});

test('requires a client', async () => {
  await openNewQuoteForm();

  await press('Save');

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
});

test('refuses a validity date in the past', async () => {
  const services = await openNewQuoteForm();
  await fillInput('Client', 'Cliente Exemplo');
  await press(/^Valid until/);
  act(() => screen.getByTestId('date-picker').props.onConfirm('2027-01-09'));

  await press('Save');

  expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
  expect(await readStoredQuote(services)).toBeNull();
});

test('keeps the form when the write fails', async () => {
  const { storage } = await openNewQuoteForm();
  storage.setMany.mockRejectedValueOnce(new Error('Disk full'));
  await fillInput('Client', 'Cliente Exemplo');

  await press('Save');

  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Cliente Exemplo');
});

test('opens on the quote when the calculation has one', async () => {
  await openSavedQuote(buildQuoteDetails());

  expect(getPreviewHtml()).toContain('No. 0007');
});

test('warns about an expired quote', async () => {
  await openSavedQuote(EXPIRED_QUOTE);

  expect(screen.getByText('This quote expired on 9 Jan 2027.')).toBeVisible();
});

test('does not warn on the last valid day', async () => {
  await openSavedQuote(buildQuoteDetails({ validUntil: '2027-01-10' }));

  expect(screen.queryByText(/expired/)).toBeNull();
});

test('renews an expired quote under the same number', async () => {
  const services = await openSavedQuote(EXPIRED_QUOTE);

  await press('Renew');
  await press('Save');

  expect(await readStoredQuote(services)).toEqual(buildQuoteDetails());
});

test('warns when a newer table may have raised the floor', async () => {
  await openSavedQuote(buildQuoteDetails(), { freightDate: '2026-08-01' });

  expect(screen.getByText(/may be under the new floor/)).toBeVisible();
});
