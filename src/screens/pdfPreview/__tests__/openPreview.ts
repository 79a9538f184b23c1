import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

/** Starts the app with one saved calculation and opens its PDF preview from Result. */
export async function openPreview(
  calculation,
  { services = createTestServices(), issuer = {} } = {},
) {
  await renderApp({
    services,
    seed: stores =>
      Promise.all([stores.calculations.restore([calculation]), stores.issuer.update(issuer)]),
  });
  await press(new RegExp(calculation.title));
  await press('Generate PDF');
  return services;
}

export function getPreviewHtml(): string {
  return screen.getByTestId('document-preview').props.html;
}
