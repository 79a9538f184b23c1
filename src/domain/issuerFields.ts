/** Each parser returns its field as a quote prints it, or null when the text is invalid. */
// Metro does not tree-shake, and the package's main entry point is over 600 kB.
import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';

/** Version 2 accepts letters as well as digits. */
const CNPJ_OPTIONS = { version: 2 } as const;

/** As in "4004-0000". The library also accepts three-digit public service codes. */
const MIN_PHONE_DIGIT_COUNT = 8;

function removeSeparators(text: string): string {
  return text.replace(/[\s./-]/g, '');
}

export function parseTaxId(text: string): string | null {
  const taxId = removeSeparators(text);
  if (isValidCpf(taxId)) {
    return formatCpf(taxId);
  }
  return isValidCnpj(taxId, CNPJ_OPTIONS) ? formatCnpj(taxId, CNPJ_OPTIONS) : null;
}

export function getTaxIdKind(taxId: string): 'CPF' | 'CNPJ' {
  return isValidCpf(taxId) ? 'CPF' : 'CNPJ';
}

/** The registration has 8 digits, and is also written with a leading zero. */
export function parseRntrc(text: string): string | null {
  const rntrc = removeSeparators(text);
  return /^\d{8,9}$/.test(rntrc) ? rntrc : null;
}

export function parsePhone(text: string): string | null {
  if (text.replace(/\D/g, '').length < MIN_PHONE_DIGIT_COUNT) {
    return null;
  }
  // People often write the trunk prefix before the area code, as in "(011) 3000-0000".
  const phone = [text, text.replace(/^[\s(]*0/, '')].find(candidate =>
    isValidPhone(candidate, { accept: ['mobile', 'landline', 'service'] }),
  );
  return phone ? formatPhone(phone, { mask: 'auto' }) : null;
}
