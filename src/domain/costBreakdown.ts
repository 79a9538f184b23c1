import type { FullCalculation } from './calculation';

export type CostCategory = 'fuel' | 'other' | 'tolls' | 'insurance' | 'refrigeration' | 'deadhead';

interface CostLine {
  category: CostCategory;
  amount: string;
}

type CostSource = Pick<FullCalculation, 'costs' | 'result'>;

/** Returns the costs above 0, in display order. */
export function listCostLines({ costs, result }: CostSource): CostLine[] {
  const lines: CostLine[] = [
    { category: 'fuel', amount: result.fuelCost },
    { category: 'other', amount: result.otherCost },
    { category: 'tolls', amount: costs.tolls },
    { category: 'insurance', amount: result.insuranceCost },
    { category: 'refrigeration', amount: result.refrigerationCost },
    { category: 'deadhead', amount: result.deadheadCost },
  ];
  return lines.filter(line => Number(line.amount) > 0);
}

/** With no per-km cost the profit leaves out tyres, maintenance and the driver. */
export function lacksRunningCosts({ costs }: CostSource): boolean {
  return Number(costs.otherPerKm) === 0;
}
