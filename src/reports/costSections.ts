/** The sections that reveal costs, margin or profit. The client quote must not import them. */
import type { TFunction } from 'i18next';
import type { Costs, FullCalculation } from '../domain/calculation';
import { type CostCategory, lacksRunningCosts, listCostLines } from '../domain/costBreakdown';
import { formatDecimal, formatMoney, toDecimal } from '../domain/decimal';
import { formatQuantity, NUMBER_RULES } from '../domain/numberRules';
import { BREAKDOWN_COLORS } from '../theme/colors';
import { html } from './html';
import { renderAmountTable, renderNotice, renderSection, renderTiles } from './parts';
import { getTollsLabel } from './tripSections';

function formatInput(costs: Costs, field: keyof Costs): string {
  return formatQuantity(costs[field], NUMBER_RULES[field]);
}

/** Returns the inputs behind a cost line. */
function describeCostInputs(category: CostCategory, costs: Costs, t: TFunction): string {
  const format = (field: keyof Costs) => formatInput(costs, field);
  switch (category) {
    case 'fuel':
      return `${format('consumptionKmL')} · ${format('dieselPrice')}`;
    case 'other':
      return format('otherPerKm');
    case 'tolls':
      return '';
    case 'insurance':
      return t('report.insuranceDetail', {
        percentage: format('adValoremPct'),
        cargoValue: costs.cargoValue,
      });
    case 'refrigeration':
      return `${format('refrigerationHours')} × ${format('refrigerationPerHour')}`;
    case 'deadhead':
      return format('deadheadKm');
  }
}

export function renderCostSection(calculation: FullCalculation, t: TFunction) {
  const rows = listCostLines(calculation).map(({ category, amount }) => ({
    label: category === 'tolls' ? getTollsLabel(calculation, t) : t(`costs.${category}`),
    detail: describeCostInputs(category, calculation.costs, t),
    value: formatMoney(amount),
  }));
  const total = formatMoney(calculation.result.totalCost);
  return renderSection(
    t('report.costs'),
    renderAmountTable([...rows, { label: t('costs.total'), value: total, isTotal: true }]),
  );
}

/** The legend repeats the bar's order and gives each share, so it reads without colour. */
function renderBreakdownBar(calculation: FullCalculation, t: TFunction) {
  const { profit, finalValue } = calculation.result;
  const lines = [...listCostLines(calculation), { category: 'profit' as const, amount: profit }];
  const shares = lines
    .filter(({ amount }) => Number(amount) > 0)
    .map(({ category, amount }) => ({
      label: t(`costs.${category}`),
      color: BREAKDOWN_COLORS[category],
      percentage: toDecimal(amount).times(100).div(finalValue),
    }));
  const segments = shares.map(
    ({ color, percentage }) =>
      html`<span style="width: ${percentage.toFixed(2)}%; background: ${color}"></span>`,
  );
  const legendItems = shares.map(
    ({ label, color, percentage }) => html`
      <li>
        <span class="swatch" style="background: ${color}"></span>
        ${label} <b>${formatDecimal(percentage, 1, 1)}%</b>
      </li>
    `,
  );
  return html`
    <div class="bar">${segments}</div>
    <ul class="legend">
      ${legendItems}
    </ul>
  `;
}

export function renderSummarySection(calculation: FullCalculation, t: TFunction) {
  const { result, costs } = calculation;
  const margin = formatInput(costs, 'marginPct');
  return renderSection(t('report.summary'), [
    renderTiles([
      { label: t('costs.total'), value: formatMoney(result.totalCost) },
      {
        label: t('result.priceWithMargin', { margin }),
        value: formatMoney(result.priceWithMargin),
      },
      { label: t('result.finalValue'), value: formatMoney(result.finalValue) },
      { label: t('costs.profit'), value: formatMoney(result.profit) },
    ]),
    renderBreakdownBar(calculation, t),
    lacksRunningCosts(calculation) && renderNotice('warning', t('costs.lacksRunningCosts')),
  ]);
}
