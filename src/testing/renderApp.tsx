import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '../AppRoot';
import type { Stores } from '../stores/createStores';
import { openTestStores } from './openTestStores';
import { createTestServices, type TestServices } from './testServices';

interface RenderOptions {
  services?: TestServices;
  /** Saves records before the app starts. */
  seed?(stores: Stores): Promise<unknown>;
}

/** Lets pending storage reads and writes finish. */
export function flushPromises() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the whole app on Home, under fake timers. */
export async function renderApp({ services = createTestServices(), seed }: RenderOptions = {}) {
  jest.useFakeTimers();
  await seed?.(await openTestStores(services));
  render(<AppRoot services={services} />);
  await flushPromises();
  return services;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

/** Replaces the text of the input labelled `label`. */
export async function fillInput(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

/** Opens the picker of the field `label` and taps `option`. */
export async function chooseOption(label: string, option: string) {
  await press(new RegExp(`^${label}:`));
  await press(new RegExp(option), 'radio');
}
