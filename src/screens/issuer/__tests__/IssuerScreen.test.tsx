import { screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import { TEST_ISSUER } from '../../../testing/quoteRecords';
import { fillInput, press, renderApp } from '../../../testing/renderApp';

const NAME_LABEL = 'Name or company name';

async function openIssuerForm(issuer = {}) {
  const services = await renderApp({ seed: stores => stores.issuer.update(issuer) });
  await press('Settings');
  await press(/^Quote issuer/);
  return services;
}

test('stores the fields as a quote prints them', async () => {
  const services = await openIssuerForm();
  await fillInput(NAME_LABEL, ' Transportadora Exemplo Ltda. ');
  await fillInput('CPF or CNPJ', '12abc34501de35');
  await fillInput('RNTRC', '012.345.678');
  await fillInput('Phone', '1130000000');

  await press('Save');

  expect((await openTestStores(services)).issuer.getValue()).toMatchObject(TEST_ISSUER);
});

test('goes back after saving, without asking to discard', async () => {
  await openIssuerForm();
  await fillInput(NAME_LABEL, 'Fretes Exemplo');

  await press('Save');

  expect(screen.queryByLabelText(NAME_LABEL)).toBeNull();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test.each([
  [NAME_LABEL, ' ', /Fill in this field/],
  ['CPF or CNPJ', '123.456.789-00', /Not a valid CPF or CNPJ/],
  ['RNTRC', '123', /An RNTRC has 8 or 9 digits/],
  ['Phone', '90000-0000', /Not a valid phone/],
])('refuses %s with the text %j', async (label, text, expectedError) => {
  await openIssuerForm(TEST_ISSUER);
  await fillInput(label, text);

  await press('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
});

test('keeps the typed text when the write fails', async () => {
  const { storage } = await openIssuerForm();
  storage.setMany.mockRejectedValueOnce(new Error('Disk full'));
  await fillInput(NAME_LABEL, 'Fretes Exemplo');

  await press('Save');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Fretes Exemplo');
});

test('asks before leaving with unsaved changes', async () => {
  await openIssuerForm();
  await fillInput(NAME_LABEL, 'Fretes Exemplo');

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
