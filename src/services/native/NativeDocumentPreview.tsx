import { useMemo } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from '../types';

/** The URL under which the WebView loads inline HTML. */
const DOCUMENT_URL = 'about:blank';

/** The WebView's navigation callback does not see images, fonts or style sheets. */
const OFFLINE_POLICY_TAG = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`;

/** Shows a complete HTML document with pinch zoom, and without scripts, navigation or network. */
export function NativeDocumentPreview({ html, accessibilityLabel }: DocumentPreviewProps) {
  const source = useMemo(
    () => ({ html: html.replace('<head>', `<head>${OFFLINE_POLICY_TAG}`) }),
    [html],
  );
  return (
    <WebView
      source={source}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // A URL outside this list would open in the browser instead of reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === DOCUMENT_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      // The PDF ignores the system's font scale, so its preview does too.
      textZoom={100}
    />
  );
}
