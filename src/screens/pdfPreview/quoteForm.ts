import type { TFunction } from 'i18next';
import type { FormErrors } from '../../components/form/AppForm';
import {
  formatOptionalNumber,
  NUMBER_RULES,
  readNumber,
  readValidNumber,
} from '../../domain/numberRules';
import {
  getDefaultValidityDate,
  isQuoteExpired,
  type Quote,
  type QuoteTerms,
} from '../../domain/quote';

/** As typed: `icmsPct` is the field's text. */
export type QuoteFormValues = Record<keyof QuoteTerms, string>;

/** An expired quote opens with a new validity date, so that saving renews it. */
export function createQuoteValues(quote: Quote | null, today: string): QuoteFormValues {
  const isCurrent = quote && !isQuoteExpired(quote, today);
  return {
    clientName: quote?.clientName ?? '',
    validUntil: isCurrent ? quote.validUntil : getDefaultValidityDate(today),
    icmsPct: formatOptionalNumber(quote?.icmsPct ?? null, NUMBER_RULES.icmsPct),
    notes: quote?.notes ?? '',
  };
}

export function validateQuote(values: QuoteFormValues, today: string, t: TFunction): FormErrors {
  return {
    clientName: values.clientName.trim() ? null : t('numberErrors.required'),
    validUntil: isQuoteExpired(values, today) ? t('quoteForm.pastDate') : null,
    icmsPct: readNumber(values.icmsPct, NUMBER_RULES.icmsPct).error,
  };
}

export function readQuoteTerms(values: QuoteFormValues): QuoteTerms {
  return {
    clientName: values.clientName.trim(),
    validUntil: values.validUntil,
    icmsPct: readValidNumber(values.icmsPct, NUMBER_RULES.icmsPct),
    notes: values.notes.trim(),
  };
}
