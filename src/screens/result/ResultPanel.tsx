import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../components/AmountPanel';
import type { Calculation } from '../../domain/calculation';
import { calculateMinimumPerKm } from '../../domain/offer';
import { describeTrip } from '../../i18n/describeCalculation';

function describeAmount(calculation: Calculation, t: TFunction): string {
  if (calculation.kind === 'quick') {
    const rate = calculateMinimumPerKm(calculation.result.floorValue, calculation.distanceKm);
    return t('floor.minimumPerKm', { rate });
  }
  const { tolls } = calculation.costs;
  const { freightValue } = calculation.result;
  return Number(tolls) > 0
    ? t('result.freightAndTolls', { freightValue, tolls })
    : t('result.freightOnly');
}

export function ResultPanel({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const name = t(calculation.kind === 'full' ? 'result.finalValue' : 'floor.label');
  return (
    <AmountPanel
      label={`${name} · ${describeTrip(calculation, t)}`}
      amount={calculation.result.finalValue}
      summary={describeAmount(calculation, t)}
    />
  );
}
