import { screen } from '@testing-library/react-native';
import { openTestStores } from '../../../testing/openTestStores';
import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRouteCalculation,
  TRIP_COSTS,
} from '../../../testing/records';
import { chooseOption, fillInput, press, renderApp } from '../../../testing/renderApp';

const OFFER = {
  amount: '9000',
  unit: 'total',
  includesTolls: false,
  tolls: null,
  weightT: null,
  volumeM3: null,
};

async function openResult(calculation = buildFullCalculation()) {
  const services = await renderApp({ seed: stores => stores.calculations.restore([calculation]) });
  await press(new RegExp(calculation.title));
  return services;
}

async function listSaved(services) {
  return (await openTestStores(services)).calculations.store.getState().records;
}

async function chooseMenuAction(name) {
  await press('More actions');
  await press(new RegExp(name));
}

test('shows the freight and the tolls apart', async () => {
  await openResult();

  expect(screen.getByTestId('amount-panel')).toHaveTextContent(
    /10\.448,68R\$ 9\.548,68 freight \+ R\$ 900,00 tolls/,
  );
});

test('shows the working of the return leg', async () => {
  await openResult(buildQuickCalculation({ emptyReturn: true }));

  expect(screen.getByText('R$ 3.105,69')).toBeVisible();
});

test('shows unpaid empty km on their own line', async () => {
  await openResult(buildFullCalculation({ costs: { ...TRIP_COSTS, deadheadKm: '100' } }));

  expect(screen.getByText('Unpaid empty km')).toBeVisible();
  expect(screen.getByText('R$ 588,00')).toBeVisible();
});

test('says what the profit leaves out while there is no per-km cost', async () => {
  await openResult(buildFullCalculation({ costs: { ...TRIP_COSTS, otherPerKm: '0' } }));

  expect(screen.getByText(/leaves out tyres, maintenance and the driver/)).toBeVisible();
});

test('shows the stored result instead of computing it again', async () => {
  const calculation = buildQuickCalculation();

  await openResult({ ...calculation, result: { ...calculation.result, finalValue: '1234.5' } });

  expect(screen.getByTestId('amount-panel')).toHaveTextContent(/1\.234,50/);
});

describe('under an older table', () => {
  const OLD_CALCULATION = buildQuickCalculation({ freightDate: '2026-08-15' });

  test('Recalculate shows the old and the new floor', async () => {
    await openResult(OLD_CALCULATION);

    await press('Recalculate');

    expect(screen.getByText('R$ 3.993,46')).toBeVisible();
    expect(screen.getByText('R$ 4.041,40')).toBeVisible();
  });

  test('Keep changes nothing', async () => {
    const services = await openResult(OLD_CALCULATION);
    await press('Recalculate');

    await press('Keep');

    expect(await listSaved(services)).toMatchObject([{ result: OLD_CALCULATION.result }]);
  });

  test('Replace moves the record to today', async () => {
    const services = await openResult(OLD_CALCULATION);
    await press('Recalculate');

    await press('Replace');

    expect(await listSaved(services)).toMatchObject([
      { freightDate: '2027-01-10', result: { floorValue: '4041.4' } },
    ]);
  });
});

describe('an offer', () => {
  test('is saved with the calculation', async () => {
    const services = await openResult();
    await fillInput('Offer amount', '9000');

    await press('Save');

    expect(await listSaved(services)).toMatchObject([{ offer: OFFER }]);
  });

  test('that is invalid blocks Save', async () => {
    const services = await openResult(buildFullCalculation({ offer: OFFER }));
    await fillInput('Offer amount', '1.2.3');

    await press('Save');

    expect(await listSaved(services)).toMatchObject([{ offer: OFFER }]);
  });

  test('does not ask for a weight that the calculation has', async () => {
    await openResult();

    await chooseOption('How the offer is paid', 'Per tonne');

    expect(screen.queryByLabelText('Weight')).toBeNull();
  });

  test('that is unsaved is not lost without a question', async () => {
    await openResult();
    await fillInput('Offer amount', '9000');

    await press('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});

describe('Edit', () => {
  async function editMargin(calculation) {
    const services = await openResult(calculation);
    await press('Edit');
    await fillInput('Margin on cost', '50');
    await press('See result');
    return services;
  }

  test('updates the same record', async () => {
    const services = await editMargin();

    await press('Save');

    expect(await listSaved(services)).toMatchObject([
      { id: 'full-1', result: { finalValue: '11147.4' } },
    ]);
  });

  test('keeps the route and its polyline', async () => {
    const calculation = buildRouteCalculation();
    const services = await editMargin(calculation);

    await press('Save');

    expect(await (await openTestStores(services)).calculations.loadPolyline('full-1')).toBe(
      calculation.polyline,
    );
  });

  test('asks before a PDF replaces the stored record', async () => {
    await editMargin();

    await press('Generate PDF');

    expect(screen.getByText('Save the changes?')).toBeVisible();
  });

  test('then Duplicate leaves the stored record as it is', async () => {
    const services = await editMargin();

    await chooseMenuAction('Duplicate');

    expect(await listSaved(services)).toMatchObject([{ costs: { marginPct: '20' } }]);
  });

  test('is not lost without a question', async () => {
    await editMargin();

    await press('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});

test('Rename stores the title', async () => {
  const services = await openResult();
  await chooseMenuAction('Rename');
  await fillInput('Title', '  Soja da safra  ');

  await press('Save');

  expect(await listSaved(services)).toMatchObject([
    { title: 'Soja da safra', hasCustomTitle: true },
  ]);
});

test('Duplicate adds a record for today, without the offer', async () => {
  const original = buildQuickCalculation({
    freightDate: '2026-08-15',
    createdAt: '2026-08-15T12:00:00.000Z',
    offer: OFFER,
  });
  const services = await openResult(original);
  await chooseMenuAction('Duplicate');

  await press('Save');

  expect(await listSaved(services)).toMatchObject([
    { freightDate: '2027-01-10', distanceKm: '500', offer: null },
    { id: original.id, freightDate: '2026-08-15', offer: OFFER },
  ]);
});

test('a failed share shows an error', async () => {
  const { sharing } = await openResult();
  sharing.shareText.mockRejectedValueOnce(new Error('No activity'));

  await press('Share as text');

  expect(screen.getByText('Could not share. Try again.')).toBeOnTheScreen();
});
