import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import type { PdfDocument } from '../../reports/parts';
import { ProgressLabel } from './ProgressLabel';
import type { usePdfExport } from './usePdfExport';

interface ExportActionsProps extends ReturnType<typeof usePdfExport> {
  document: PdfDocument;
}

export function ExportActions({ document, exportPdf, isGenerating, failure }: ExportActionsProps) {
  const { t } = useTranslation();
  if (isGenerating) {
    return <ProgressLabel label={t('pdfPreview.generating')} />;
  }
  // A retry must never send a document other than the one on screen.
  const hasFailed = failure?.document === document;
  return (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          message={failure.message}
          action={{ label: t('actions.retry'), onPress: () => exportPdf(document, failure.action) }}
        />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('pdfPreview.saveToFiles')}
          onPress={() => exportPdf(document, 'save')}
        />
        <Button
          icon="share-variant"
          label={t('pdfPreview.share')}
          onPress={() => exportPdf(document, 'share')}
        />
      </ButtonRow>
    </>
  );
}
