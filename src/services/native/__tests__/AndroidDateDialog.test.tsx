import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateDialog } from '../AndroidDateDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  date: '2026-08-15',
  languageTag: 'pt-BR',
  confirmLabel: 'Confirmar',
  cancelLabel: 'Cancelar',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

/** Returns the options that the dialog was opened with. */
function renderDialog() {
  render(<AndroidDateDialog {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the given day with the given labels', () => {
  expect(renderDialog()).toMatchObject({
    mode: 'date',
    value: new Date(2026, 7, 15, 12),
    positiveButton: { label: 'Confirmar' },
    negativeButton: { label: 'Cancelar' },
  });
});

test('confirms the chosen day', () => {
  renderDialog().onValueChange({}, new Date(2026, 7, 31, 12));
  expect(props.onConfirm.mock.calls).toEqual([['2026-08-31']]);
});

test.each(['onDismiss', 'onError'])("dismisses on the library's %s", callbackName => {
  renderDialog()[callbackName]();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('uses a new callback without reopening the dialog', () => {
  const options = renderDialog();
  const onConfirm = jest.fn();

  screen.rerender(<AndroidDateDialog {...props} onConfirm={onConfirm} />);
  options.onValueChange({}, new Date(2026, 7, 31, 12));

  expect(onConfirm).toHaveBeenCalledWith('2026-08-31');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when unmounted', () => {
  renderDialog();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
