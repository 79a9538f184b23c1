import type { DocumentPreviewProps } from '../../src/services/types';

export function PreviewDocument({ html, accessibilityLabel }: DocumentPreviewProps) {
  return <iframe title={accessibilityLabel} srcDoc={html} sandbox="" />;
}
