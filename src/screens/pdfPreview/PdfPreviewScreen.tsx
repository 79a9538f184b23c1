import { Screen } from '../../components/Screen';

export function PdfPreviewScreen() {
  return <Screen title="PdfPreview">{null}</Screen>;
}
