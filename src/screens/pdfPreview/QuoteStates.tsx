import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import type { Calculation } from '../../domain/calculation';
import { findReplacingAct } from '../../domain/priceCalculation';
import { isQuoteExpired } from '../../domain/quote';
import { useToday } from '../../hooks/useToday';

/** Asks for what a quote still lacks: first the issuer, then the client. */
export function QuoteSetup({ hasIssuer, onCreate }: { hasIssuer: boolean; onCreate(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = hasIssuer ? 'noQuote' : 'noIssuer';
  return (
    <ScrollView contentContainerStyle={styles.setup}>
      <EmptyState
        icon={hasIssuer ? 'file-document-edit-outline' : 'card-account-details-outline'}
        title={t(`pdfPreview.${step}.title`)}
        message={t(`pdfPreview.${step}.message`)}
        action={{
          label: t(`pdfPreview.${step}.action`),
          onPress: hasIssuer ? onCreate : () => navigation.navigate('Issuer'),
        }}
      />
    </ScrollView>
  );
}

/** Says when time has overtaken a quote: its validity date or the table behind its price. */
export function QuoteNotices(props: { calculation: Calculation; onRenew(): void }) {
  const { calculation, onRenew } = props;
  const { quote, freightDate } = calculation;
  const { t } = useTranslation();
  const today = useToday();
  const act = freightDate <= today && findReplacingAct(calculation, today);
  return (
    <>
      {quote && isQuoteExpired(quote, today) && (
        <Notice
          tone="warning"
          message={t('pdfPreview.expired', { validUntil: quote.validUntil })}
          action={{ label: t('pdfPreview.renew'), onPress: onRenew }}
        />
      )}
      {act && <Notice tone="warning" message={t('pdfPreview.tableChanged', { act })} />}
    </>
  );
}

const styles = StyleSheet.create({ setup: { flexGrow: 1 } });
