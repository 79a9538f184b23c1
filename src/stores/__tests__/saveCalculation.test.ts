import { openTestStores } from '../../testing/openTestStores';
import { buildQuoteDetails } from '../../testing/quoteRecords';
import { buildQuickCalculation } from '../../testing/records';
import { createTestServices } from '../../testing/testServices';
import { saveCalculation } from '../saveCalculation';

const QUOTE = buildQuoteDetails({ issuedOn: '2027-01-08' });

async function saveOverQuoted(changes) {
  const stores = await openTestStores(createTestServices());
  await stores.calculations.save(buildQuickCalculation({ quote: QUOTE }));
  await saveCalculation(stores, buildQuickCalculation(changes), '2027-01-10');
  return stores.calculations.findRecord('quick-1').quote;
}

test('keeps a quote that was made while the form was open', async () => {
  expect(await saveOverQuoted({ quote: null })).toEqual(QUOTE);
});

test('dates a repriced quote today, under the same number', async () => {
  expect(await saveOverQuoted({ distanceKm: '600' })).toEqual({ ...QUOTE, issuedOn: '2027-01-10' });
});
