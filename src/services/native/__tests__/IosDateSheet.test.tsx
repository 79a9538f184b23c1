import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { IosDateSheet } from '../IosDateSheet';

const props = {
  date: '2026-08-15',
  languageTag: 'pt-BR',
  confirmLabel: 'Confirmar',
  cancelLabel: 'Cancelar',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

/** Returns the calendar element. */
function renderSheet(theme = MD3LightTheme) {
  render(
    <ThemeProvider theme={theme}>
      <IosDateSheet {...props} />
    </ThemeProvider>,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("shows an inline calendar on the given day in the app's language", () => {
  expect(renderSheet().props).toMatchObject({
    mode: 'date',
    display: 'inline',
    value: new Date(2026, 7, 15, 12),
    locale: 'pt-BR',
  });
});

test("follows the app's dark theme", () => {
  expect(renderSheet(MD3DarkTheme).props.themeVariant).toBe('dark');
});

test('confirms the initial day when no other was chosen', () => {
  renderSheet();
  pressButton('Confirmar');
  expect(props.onConfirm.mock.calls).toEqual([['2026-08-15']]);
});

test('confirms the chosen day', () => {
  fireEvent(renderSheet(), 'valueChange', {}, new Date(2026, 7, 31, 12));
  pressButton('Confirmar');
  expect(props.onConfirm.mock.calls).toEqual([['2026-08-31']]);
});

test('discards the chosen day on cancel', () => {
  fireEvent(renderSheet(), 'valueChange', {}, new Date(2026, 7, 31, 12));
  pressButton('Cancelar');
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('dismisses when the backdrop is pressed', () => {
  renderSheet();
  fireEvent.press(screen.getByTestId('date-sheet-backdrop'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
