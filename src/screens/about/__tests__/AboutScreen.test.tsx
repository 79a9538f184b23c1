import { screen } from '@testing-library/react-native';
import { version } from '../../../../package.json';
import { press, renderApp } from '../../../testing/renderApp';

test.each([
  ['the version', `Version ${version}`],
  ['that the app is not ANTT’s', 'This app is not ANTT’s'],
  ['what leaves the phone', 'Only address searches and route points'],
  ['the credit that the ODbL requires', '© OpenStreetMap contributors (ODbL).'],
])('states %s', async (_description, text) => {
  await renderApp();

  await press('Settings');
  await press(/^About/);

  expect(screen.getByText(text)).toBeVisible();
});
