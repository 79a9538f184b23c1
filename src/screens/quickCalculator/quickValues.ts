import type { TFunction } from 'i18next';
import { type OfferValues, readOffer, validateOffer } from '../../components/offer/offerValues';
import { readTrip, type TripValues, validateTrip } from '../../components/trip/tripValues';
import { priceCalculation } from '../../domain/priceCalculation';
import type { CalculationBase } from '../../hooks/useCalculationBase';
import { suggestTitle } from '../../i18n/describeCalculation';

export type QuickValues = TripValues & OfferValues;

export function validateQuickValues(values: QuickValues) {
  return { ...validateTrip(values), ...validateOffer(values, null) };
}

/** Prices valid values; null when the table has no row for them. */
export function buildQuickCalculation(values: QuickValues, base: CalculationBase, t: TFunction) {
  const { customTitle, ...keptFields } = base;
  return priceCalculation({
    ...keptFields,
    ...readTrip(values),
    kind: 'quick',
    title: customTitle ?? suggestTitle(values, t),
    hasCustomTitle: customTitle !== null,
    offer: readOffer(values),
    polyline: null,
  });
}
