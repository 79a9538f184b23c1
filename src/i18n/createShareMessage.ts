import type { TFunction } from 'i18next';
import { type CalculationSummary, getRoute } from '../domain/calculation';
import { findNewerAct } from '../domain/editions';
import { judgeSavedOffer } from '../domain/offerVerdict';
import { describeTrip, describeVerdict, formatFloorFormula } from './describeCalculation';

function listTripLines(calculation: CalculationSummary, t: TFunction): string[] {
  const points = getRoute(calculation)?.points ?? [];
  const places = points.filter(point => point.kind !== 'detour').map(point => point.label);
  return [
    places.join(' → '),
    describeTrip(calculation, t),
    calculation.emptyReturn ? t('trip.emptyReturn') : '',
  ];
}

function listFloorLines(calculation: CalculationSummary, t: TFunction): string[] {
  const { freightDate, modality, tableVersion } = calculation;
  const act = findNewerAct(freightDate, tableVersion);
  return [
    t('share.floor', { floorValue: calculation.result.floorValue }),
    formatFloorFormula(calculation),
    `${t('floor.table', { modality })} · ${t('result.source', { tableVersion, freightDate })}`,
    act ? t('floor.newerAct', { act, modality, tableVersion }) : '',
    t('result.tollsOnTop'),
  ];
}

function listOfferLines(calculation: CalculationSummary, t: TFunction): string[] {
  const verdict = judgeSavedOffer(calculation);
  if (!calculation.offer || !verdict) {
    return [];
  }
  const texts = describeVerdict(calculation.offer, verdict, t);
  if (verdict.meetsFloor) {
    // A profit or a loss would reveal the costs, and the legal minimum would undercut the offer.
    return [t('share.offer', { amount: texts.offeredAmount, verdict: t('verdicts.lawful.title') })];
  }
  return [
    t('share.offer', { amount: texts.offeredAmount, verdict: `${texts.title}: ${texts.message}` }),
    t('share.counterOffer', { label: texts.minimumLabel, amount: texts.minimumAmount }),
  ];
}

/** A message for the other party, in WhatsApp's markup. It holds no cost, margin or title. */
export function createShareMessage(calculation: CalculationSummary, t: TFunction): string {
  const paragraphs = [
    listTripLines(calculation, t),
    listFloorLines(calculation, t),
    listOfferLines(calculation, t),
    [t('share.signature')],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
