import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../components/AmountPanel';
import type { Calculation } from '../../domain/calculation';
import { formatMoney } from '../../domain/decimal';
import { describeTrip } from '../../i18n/describeCalculation';

export function ResultPanel({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const { finalValue, perKm } = calculation.result;
  const name = t(calculation.kind === 'full' ? 'result.finalValue' : 'floor.label');
  const hasTolls = calculation.kind === 'full' && Number(calculation.costs.tolls) > 0;
  const summary = hasTolls
    ? t('result.freightAndTolls', {
        freightValue: calculation.result.freightValue,
        tolls: calculation.costs.tolls,
      })
    : t('result.freightOnly', { perKm: formatMoney(perKm) });

  return (
    <AmountPanel
      label={`${name} · ${describeTrip(calculation, t)}`}
      amount={finalValue}
      summary={summary}
    />
  );
}
