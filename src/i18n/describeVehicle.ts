import type { TFunction } from 'i18next';
import { formatQuantity, NUMBER_RULES } from '../domain/numberRules';
import type { Vehicle } from '../domain/vehicle';

/** Formats as "7 axles · 2 km/l · ABC1D23". */
export function describeVehicle({ axles, consumptionKmL, plate }: Vehicle, t: TFunction): string {
  const consumption = formatQuantity(consumptionKmL, NUMBER_RULES.consumptionKmL);
  return [t('axles.count', { axles }), consumption, plate].filter(Boolean).join(' · ');
}
