import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { type Calculation, getRoute } from '../../domain/calculation';
import { useServices, useStores } from '../../hooks/appContext';
import { useSingleton } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { buildQuote } from '../../reports/buildQuote';
import { buildReport } from '../../reports/buildReport';
import { type DocumentKind, DocumentSwitcher } from './DocumentSwitcher';
import { ExportActions } from './ExportActions';
import { MapSnapshot } from './MapSnapshot';
import { QuoteSheet } from './QuoteSheet';
import { QuoteNotices, QuoteSetup } from './QuoteStates';
import { usePdfExport } from './usePdfExport';

/** Returns null for a quote that lacks its issuer or its client. */
function useDocument(kind: DocumentKind, calculation: Calculation, mapImage: string | null) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const issuer = useSingleton(useStores().issuer);
  const today = useToday();

  return useMemo(() => {
    const { quote } = calculation;
    if (kind === 'report') {
      return buildReport({ calculation, mapImage, issuedOn: today }, { t, language });
    }
    return quote && issuer.name
      ? buildQuote({ calculation, quote, issuer, mapImage }, { t, language })
      : null;
  }, [kind, calculation, mapImage, issuer, today, t, language]);
}

export function PdfPreview({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DocumentPreview } = useServices();
  const issuer = useSingleton(useStores().issuer);
  const pdfExport = usePdfExport();
  // Once a calculation has a quote, opening on it keeps the private report from being sent instead.
  const [kind, setKind] = useState<DocumentKind>(calculation.quote ? 'quote' : 'report');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Undefined while the snapshot is pending, and null once it has failed.
  const [mapImage, setMapImage] = useState<string | null>();

  const route = getRoute(calculation);
  const isMapPending = route !== null && mapImage === undefined;
  const document = useDocument(kind, calculation, mapImage ?? null);
  const openSheet = () => setIsSheetOpen(true);
  const quoteActions: IconAction[] = [
    {
      icon: 'card-account-details-outline',
      label: t('issuerForm.title'),
      onPress: () => navigation.navigate('Issuer'),
    },
    { icon: 'pencil-outline', label: t('quoteForm.edit'), onPress: openSheet },
  ];

  function renderContent() {
    if (isMapPending) {
      return (
        <MapSnapshot points={route.points} polyline={calculation.polyline} onFinish={setMapImage} />
      );
    }
    if (!document) {
      return <QuoteSetup hasIssuer={issuer.name !== ''} onCreate={openSheet} />;
    }
    return <DocumentPreview html={document.html} accessibilityLabel={t('pdfPreview.title')} />;
  }

  return (
    <Screen
      title={t('pdfPreview.title')}
      isScrollable={false}
      actions={kind === 'quote' && document ? quoteActions : []}
      footer={document && !isMapPending && <ExportActions document={document} {...pdfExport} />}
    >
      <DocumentSwitcher value={kind} onChange={setKind} calculationKind={calculation.kind}>
        {kind === 'quote' && <QuoteNotices calculation={calculation} onRenew={openSheet} />}
        {document && mapImage === null && (
          <Notice
            tone="neutral"
            icon="map-outline"
            message={t('pdfPreview.mapFailed')}
            action={{ label: t('pdfPreview.retryMap'), onPress: () => setMapImage(undefined) }}
          />
        )}
      </DocumentSwitcher>
      {renderContent()}
      {isSheetOpen && (
        <QuoteSheet calculation={calculation} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
