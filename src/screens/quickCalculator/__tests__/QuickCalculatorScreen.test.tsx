import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTestStores } from '../../../testing/openTestStores';
import {
  chooseOption,
  fillInput,
  flushPromises,
  press,
  renderApp,
} from '../../../testing/renderApp';

async function openQuick(distance = '500') {
  const services = await renderApp();
  await press('Quick calculation');
  await fillInput('Distance', distance);
  return services;
}

async function chooseDate(date) {
  await press('Modality, date and return');
  await press(/^Freight date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}

const getPanel = () => screen.getByTestId('amount-panel');

async function listSaved(services) {
  return (await openTestStores(services)).calculations.store.getState().records;
}

describe('the floor', () => {
  test('shows its working', async () => {
    await openQuick();

    expect(getPanel()).toHaveTextContent(
      /R\$ 4\.041,40Min\. R\$ 8,09\/km500 km × 6,7515 \+ 665,65/,
    );
  });

  test.each(['0', '10.001', '1.2.3', '-5', 'abc'])('is absent for a distance of %p', async text => {
    await openQuick(text);

    expect(getPanel()).not.toHaveTextContent(/\d,\d\d/);
  });

  test('includes the empty return once a container is chosen', async () => {
    await openQuick('400');

    await chooseOption('Cargo type', 'Containerised');

    expect(getPanel()).toHaveTextContent(/5\.811,37/);
  });

  test('drops the empty return when the cargo is no longer a container', async () => {
    await openQuick();
    await chooseOption('Cargo type', 'Containerised');

    await chooseOption('Cargo type', 'General cargo');

    expect(getPanel()).toHaveTextContent(/4\.041,40/);
  });

  test('uses the edition of a past freight date', async () => {
    await openQuick();

    await chooseDate('2026-08-15');

    expect(getPanel()).toHaveTextContent(/3\.993,46/);
  });

  test('says when a newer act exists for table C', async () => {
    await openQuick();
    await press('Modality, date and return');
    await press(/^Modality:/);

    await press(/C · High performance/, 'radio');

    expect(
      screen.getByText(/6\.097\/2026 is in force.*uses Portaria SUROC nº 22\/2026/),
    ).toBeVisible();
  });
});

test('refuses a date before the oldest edition', async () => {
  await openQuick();

  await chooseDate('2024-07-11');

  expect(screen.getByText(/tables only from 12 Jul 2024/)).toBeVisible();
});

test('shows a typed number as it was understood on blur', async () => {
  await openQuick('1,500');

  fireEvent(screen.getByLabelText('Distance'), 'blur');

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1.500');
});

describe('a blank cell', () => {
  beforeEach(async () => {
    await openQuick();
    await chooseOption('Cargo type', 'Containerised');
    await press('2 axles', 'radio');
  });

  test('blocks Save', () => {
    expect(screen.getByText('This combination is not in the table')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('offers the axle count that the law applies', async () => {
    await press('Use 3 axles');

    expect(screen.getByRole('radio', { name: '3 axles' })).toBeChecked();
  });
});

describe('an offer', () => {
  test('under the floor says by how much', async () => {
    await openQuick();

    await fillInput('Offer amount', '3.800');

    expect(screen.getByText('R$ 241,40 short')).toBeVisible();
  });

  test('per tonne asks for the weight', async () => {
    await openQuick();
    await chooseOption('How the offer is paid', 'Per tonne');

    await fillInput('Offer amount', '150');

    expect(screen.getByText('Enter the weight to check the offer.')).toBeVisible();
  });

  test('keeps its value when the unit changes how separators are read', async () => {
    await openQuick();
    await fillInput('Offer amount', '1.500');

    await chooseOption('How the offer is paid', 'Per km');

    expect(screen.getByLabelText('Offer amount')).toHaveDisplayValue('1.500,00');
  });

  test('has its verdict announced', async () => {
    await openQuick();
    await fillInput('Offer amount', '4100');

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Meets the floor. R$\u00a058,60 above the floor',
    );
  });

  test('is shared with its counter-offer', async () => {
    const { sharing } = await openQuick();
    await fillInput('Offer amount', '3800');

    await press('Share as text');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Legal minimum, without tolls: R\$\s4\.041,40/),
    );
  });
});

describe('Save', () => {
  test('stores a quick calculation with a suggested title and its offer', async () => {
    const services = await openQuick();
    await fillInput('Offer amount', '3800');

    await press('Save');

    expect(await listSaved(services)).toMatchObject([
      { kind: 'quick', title: 'General cargo, 5 axles', offer: { amount: '3800' } },
    ]);
  });

  test('tapped twice stores one record', async () => {
    const services = await openQuick();
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();

    expect(await listSaved(services)).toHaveLength(1);
  });

  test('shows a failed write and keeps the values', async () => {
    const { storage } = await openQuick();
    storage.setMany.mockRejectedValueOnce(new Error('Disk full'));

    await press('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('500');
  });

  test('after Edit updates the same record and its suggested title', async () => {
    const services = await openQuick();
    await press('Save');
    await press('Edit');
    await press('6 axles', 'radio');

    await press('Save');

    expect(await listSaved(services)).toMatchObject([
      { axles: 6, title: 'General cargo, 6 axles' },
    ]);
  });
});

test('going back with edits asks first', async () => {
  await openQuick();

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

test('Open in full carries the values over', async () => {
  await openQuick();
  await press('6 axles', 'radio');

  await press('Open in full');

  expect(screen.getByTestId('live-floor')).toHaveTextContent(/4\.401,39/);
});

test('Open in full carries over the tolls and the weight of the offer', async () => {
  await openQuick();
  await chooseOption('How the offer is paid', 'Per tonne');
  await fillInput('Offer amount', '170');
  await fillInput('Weight', '27');
  await press('The amount includes tolls', 'switch');
  await fillInput('Tolls', '320');

  await press('Open in full');

  expect(screen.getByLabelText('Tolls')).toHaveDisplayValue('320,00');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('27');
});

test('leaving two edited forms at once asks once', async () => {
  await openQuick();
  await press('Open in full');
  await fillInput('Tolls', '320');
  await press('Home');
  await act(() => jest.advanceTimersByTimeAsync(100));

  await press('Discard');

  expect(screen.getByText('No calculations yet')).toBeVisible();
});
