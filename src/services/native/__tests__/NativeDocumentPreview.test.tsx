import { render, screen } from '@testing-library/react-native';
import { NativeDocumentPreview } from '../NativeDocumentPreview';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const HTML = '<!doctype html><html><head><title>Frete</title></head><body>R$ 1,00</body></html>';

function renderWebViewProps() {
  render(<NativeDocumentPreview html={HTML} accessibilityLabel="Report" />);
  return screen.getByLabelText('Report').props;
}

test('adds only a policy that blocks the network, at the start of the head', () => {
  const { html } = renderWebViewProps().source;
  expect(html).toContain(
    `<head><meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
  );
  expect(html.replace(/<meta [^>]+>/, '')).toBe(HTML);
});

test('disables JavaScript', () => {
  expect(renderWebViewProps().javaScriptEnabled).toBe(false);
});

test('zooms by pinching, without on-screen controls', () => {
  expect(renderWebViewProps()).toMatchObject({
    setBuiltInZoomControls: true,
    setDisplayZoomControls: false,
  });
});

test('never hands a link to another app', () => {
  expect(renderWebViewProps()).toMatchObject({
    originWhitelist: ['*'],
    dataDetectorTypes: ['none'],
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:11999990000', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});
