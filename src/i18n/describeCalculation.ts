/** Texts about a calculation that the screens, the shared message and the reports all use. */
import type { TFunction } from 'i18next';
import type { CalculationSummary } from '../domain/calculation';
import { formatDecimal, type DecimalSource, toDecimal } from '../domain/decimal';
import { calculateFloorTerms, type FloorCoefficients } from '../domain/floor';
import { formatDistance, formatQuantity } from '../domain/numberRules';
import { type Offer, OFFER_AMOUNT_RULES } from '../domain/offer';
import type { OfferVerdict } from '../domain/offerVerdict';

interface FloorWorking {
  coefficients: FloorCoefficients;
  distanceKm: DecimalSource;
  emptyReturn: boolean;
}

/** Returns one line per addend of the floor. */
export function describeFloorTerms(working: FloorWorking, t: TFunction) {
  const { coefficients, distanceKm, emptyReturn } = working;
  const terms = calculateFloorTerms(coefficients, working);
  const coefficient = formatDecimal(coefficients.displacementCoef, 4);
  const percentage = formatDecimal(toDecimal(coefficients.emptyReturnFactor).times(100));
  const outboundLines = [
    {
      label: t('floor.displacement'),
      formula: t('floor.displacementFormula', { distanceKm, coefficient }),
      amount: terms.displacement,
    },
    {
      label: t('floor.loadUnload'),
      formula: t('floor.loadUnloadFormula'),
      amount: terms.loadUnload,
    },
  ];
  const returnLine = {
    label: t('floor.returnLeg'),
    formula: t('floor.returnLegFormula', { percentage }),
    amount: terms.returnLeg,
  };
  return emptyReturn ? [...outboundLines, returnLine] : outboundLines;
}

/** Formats the working on one line, such as "500 km × 6,7515 + 665,65". */
export function formatFloorFormula({
  coefficients,
  distanceKm,
  emptyReturn,
}: FloorWorking): string {
  const legFactor = toDecimal(coefficients.emptyReturnFactor).plus(1);
  const factors = [
    `${formatDecimal(distanceKm)} km`,
    formatDecimal(coefficients.displacementCoef, 4),
    ...(emptyReturn ? [formatDecimal(legFactor)] : []),
  ];
  return `${factors.join(' × ')} + ${formatDecimal(coefficients.loadUnloadCoef, 2)}`;
}

const VERDICT_TONES = {
  belowFloor: 'danger',
  loss: 'warning',
  lawful: 'success',
  profit: 'success',
} as const;

export function describeVerdict(offer: Offer, verdict: OfferVerdict, t: TFunction) {
  const { status, floorGap, profit } = verdict;
  const rule = OFFER_AMOUNT_RULES[offer.unit];
  return {
    tone: VERDICT_TONES[status],
    title: t(`verdicts.${status}.title`),
    message: t(`verdicts.${status}.message`, { floorGap, profit: profit?.abs() }),
    offeredAmount: formatQuantity(offer.amount, rule),
    minimumLabel: t(
      offer.includesTolls ? 'verdicts.minimumWithTolls' : 'verdicts.minimumWithoutTolls',
    ),
    minimumAmount: formatQuantity(verdict.minimumAmount, rule),
  };
}

type TitleSource = Pick<CalculationSummary, 'cargoType' | 'axles'>;

export function suggestTitle({ cargoType, axles }: TitleSource, t: TFunction): string {
  return t('calculations.suggestedTitle', { cargo: t(`cargoTypes.${cargoType}.name`), axles });
}

/** Formats as "1.070 km · Granel sólido · 7 eixos". */
export function describeTrip(calculation: CalculationSummary, t: TFunction): string {
  const { distanceKm, cargoType, axles } = calculation;
  const cargoName = t(`cargoTypes.${cargoType}.name`);
  return [formatDistance(distanceKm), cargoName, t('axles.count', { axles })].join(' · ');
}
