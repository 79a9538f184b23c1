import type { TFunction } from 'i18next';
import type { FormErrors } from '../../components/form/AppForm';
import { parsePhone, parseRntrc, parseTaxId } from '../../domain/issuerFields';
import type { IssuerDetails } from '../../domain/quote';

const PARSERS = { taxId: parseTaxId, rntrc: parseRntrc, phone: parsePhone };

type OptionalField = keyof typeof PARSERS;

/** Returns the text as a quote prints it; the empty string for a blank or invalid one. */
export function formatIssuerField(field: OptionalField, text: string): string {
  return PARSERS[field](text) ?? '';
}

export function validateIssuer(values: IssuerDetails, t: TFunction): FormErrors {
  function findError(field: OptionalField) {
    const isInvalid = values[field].trim() !== '' && PARSERS[field](values[field]) === null;
    return isInvalid ? t(`issuerForm.errors.${field}`) : null;
  }

  return {
    name: values.name.trim() ? null : t('numberErrors.required'),
    taxId: findError('taxId'),
    rntrc: findError('rntrc'),
    phone: findError('phone'),
  };
}

export function normalizeIssuer(values: IssuerDetails): IssuerDetails {
  return {
    name: values.name.trim(),
    taxId: formatIssuerField('taxId', values.taxId),
    rntrc: formatIssuerField('rntrc', values.rntrc),
    phone: formatIssuerField('phone', values.phone),
  };
}
