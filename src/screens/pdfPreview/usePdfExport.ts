import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import type { PdfDocument } from '../../reports/parts';
import type { GeneratedFile } from '../../services/types';

type ExportAction = 'share' | 'save';

interface ExportFailure {
  document: PdfDocument;
  action: ExportAction;
  message: string;
}

/** Generates a PDF and shares or saves it, one job at a time. */
export function usePdfExport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pdf, sharing, files, haptics } = useServices();
  const { showSuccess } = useFeedback();
  const isGeneratingRef = useRef(false);
  const [isGenerating, setIsGenerating] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  async function generateFile({ html, fileName }: PdfDocument): Promise<GeneratedFile> {
    isGeneratingRef.current = true;
    setIsGenerating(true);
    try {
      return await pdf.createPdf(html, fileName);
    } finally {
      isGeneratingRef.current = false;
      setIsGenerating(false);
    }
  }

  async function deliverFile(file: GeneratedFile, action: ExportAction): Promise<void> {
    if (action === 'share') {
      await sharing.shareFile(file);
    } else if ((await files.saveFile(file)) === 'saved') {
      showSuccess(t('pdfPreview.saved'));
    }
  }

  async function exportPdf(document: PdfDocument, action: ExportAction): Promise<void> {
    if (isGeneratingRef.current) {
      return;
    }
    setFailure(null);
    let step: ExportAction | 'generate' = 'generate';
    try {
      const file = await generateFile(document);
      step = action;
      // A system sheet must not open over another screen after the user has left this one.
      if (navigation.isFocused()) {
        await deliverFile(file, action);
      }
    } catch {
      const message = t(`pdfPreview.failures.${step}`);
      haptics.play('error');
      AccessibilityInfo.announceForAccessibility(message);
      setFailure({ document, action, message });
    }
  }

  return { exportPdf, isGenerating, failure };
}
