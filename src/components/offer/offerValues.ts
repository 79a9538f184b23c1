import {
  formatNumber,
  formatOptionalNumber,
  NUMBER_RULES,
  readNumber,
  readOptionalNumber,
} from '../../domain/numberRules';
import { type Offer, OFFER_AMOUNT_RULES, type OfferUnit } from '../../domain/offer';
import {
  listRequestedDetails,
  type OfferContext,
  type OfferDetail,
} from '../../domain/offerVerdict';
import type { FormErrors } from '../form/AppForm';

/** The offer card's part of a form. Numbers are as typed. */
export interface OfferValues extends Record<OfferDetail, string> {
  amount: string;
  unit: OfferUnit;
  includesTolls: boolean;
}

function formatDetail(offer: Offer | null, detail: OfferDetail): string {
  const value = offer?.[detail];
  return value ? formatNumber(value, NUMBER_RULES[detail]) : '';
}

export function toOfferValues(offer: Offer | null): OfferValues {
  const unit = offer?.unit ?? 'total';
  return {
    amount: formatOptionalNumber(offer?.amount ?? null, OFFER_AMOUNT_RULES[unit]),
    unit,
    includesTolls: offer?.includesTolls ?? false,
    tolls: formatDetail(offer, 'tolls'),
    weightT: formatDetail(offer, 'weightT'),
    volumeM3: formatDetail(offer, 'volumeM3'),
  };
}

/** Checks the fields that the card shows. An incomplete offer is valid, and has no verdict. */
export function validateOffer(values: OfferValues, context: OfferContext | null): FormErrors {
  const detailErrors = listRequestedDetails(values, context).map(detail => [
    detail,
    readNumber(values[detail], NUMBER_RULES[detail]).error,
  ]);
  return {
    amount: readNumber(values.amount, OFFER_AMOUNT_RULES[values.unit]).error,
    ...Object.fromEntries(detailErrors),
  };
}

/** Returns null when no valid amount above 0 was typed. */
export function readOffer(values: OfferValues): Offer | null {
  const { unit, includesTolls } = values;
  const amount = readOptionalNumber(values.amount, OFFER_AMOUNT_RULES[unit]);
  if (amount === null || Number(amount) === 0) {
    return null;
  }
  return {
    amount,
    unit,
    includesTolls,
    tolls: readOptionalNumber(values.tolls, NUMBER_RULES.tolls),
    weightT: readOptionalNumber(values.weightT, NUMBER_RULES.weightT),
    volumeM3: readOptionalNumber(values.volumeM3, NUMBER_RULES.volumeM3),
  };
}
