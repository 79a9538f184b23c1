import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { RecordPlaceholder } from '../../components/StorageStates';
import { useStores } from '../../hooks/appContext';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { PdfPreview } from './PdfPreview';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { t } = useTranslation();
  const { record, status, retry } = useRecord(useStores().calculations, route.params.calculationId);
  if (!record) {
    return (
      <Screen title={t('pdfPreview.title')} isScrollable={false}>
        <RecordPlaceholder status={status} onRetry={retry} />
      </Screen>
    );
  }
  // Another tab can change the calculation's route, which needs a new map snapshot.
  return <PdfPreview key={record.polyline} calculation={record} />;
}
