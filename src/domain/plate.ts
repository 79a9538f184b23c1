import { formatLicensePlate } from '@brazilian-utils/brazilian-utils/format-license-plate';
import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';

/** Returns "ABC-1234" or "ABC1D23", ignoring case and separators; null for any other text. */
export function parsePlate(text: string): string | null {
  return isValidLicensePlate(text) ? formatLicensePlate(text) : null;
}
