/** The user's own report: in full for a full calculation, and of the floor alone for a quick one. */
import type { TFunction } from 'i18next';
import {
  type Calculation,
  type FullCalculation,
  getRoute,
  type QuickCalculation,
} from '../domain/calculation';
import { formatMoney } from '../domain/decimal';
import { findNewerAct, getNextRevisionDate, isRevisionOverdue } from '../domain/editions';
import { calculateMinimumPerKm } from '../domain/offer';
import { judgeSavedOffer } from '../domain/offerVerdict';
import { isRaisedToFloor } from '../domain/pricing';
import { countWaypoints } from '../domain/routingApi';
import { describeFloorTerms, describeVerdict } from '../i18n/describeCalculation';
import { renderCostSection, renderSummarySection } from './costSections';
import { createPdfFileName } from './fileName';
import { html } from './html';
import { LOGO } from './icons';
import {
  type PdfDocument,
  renderAmountTable,
  renderColumns,
  renderFacts,
  renderNotice,
  renderPage,
  renderPanel,
  renderSection,
  renderTiles,
  type Translator,
} from './parts';
import { getTollsLabel, renderCargoSection, renderRouteSection } from './tripSections';

interface ReportInputs {
  calculation: Calculation;
  /** A data URI, or null to leave the map out. */
  mapImage: string | null;
  /** YYYY-MM-DD. */
  issuedOn: string;
}

function renderHeader({ calculation, issuedOn }: ReportInputs, name: string, t: TFunction) {
  const { kind, title, tableVersion, freightDate } = calculation;
  const badge = kind === 'full' && html`<span class="badge">${t('report.internalUse')}</span>`;
  return html`
    <header class="spread">
      <p class="brand">${LOGO} ${t('appName')}</p>
      <p><b>${name}</b> · ${t('documents.issuedOn', { date: issuedOn })} ${badge}</p>
    </header>
    <div>
      <h1 class="user-text">${title}</h1>
      <p>${t('result.source', { tableVersion, freightDate })}</p>
    </div>
  `;
}

function renderEditionNotices({ freightDate, modality, tableVersion }: Calculation, t: TFunction) {
  const act = findNewerAct(freightDate, tableVersion);
  return [
    act && renderNotice('warning', t('floor.newerAct', { act, modality, tableVersion })),
    isRevisionOverdue(freightDate) &&
      renderNotice('warning', t('floor.revisionOverdue', { date: getNextRevisionDate() })),
  ];
}

function renderFloorSection(calculation: Calculation, t: TFunction) {
  const { modality, result } = calculation;
  const rows = describeFloorTerms(calculation, t).map(({ label, formula, amount }) => ({
    label,
    detail: formula,
    value: formatMoney(amount),
  }));
  const totalRow = {
    label: `${t('floor.label')} · ${t('floor.table', { modality })}`,
    value: formatMoney(result.floorValue),
    isTotal: true,
  };
  const hasStops = countWaypoints(getRoute(calculation)?.points ?? [], 'stop') > 0;
  return renderSection(t('result.working'), [
    renderAmountTable([...rows, totalRow]),
    html`<small>${t('result.tollsOnTop')} ${hasStops && t('floor.fullLoadScope')}</small>`,
  ]);
}

function renderComparisonSection({ modality, result }: FullCalculation, t: TFunction) {
  const rates = (['perKm', 'perTonne', 'perM3'] as const).map(unit => {
    const rate = result[unit];
    return rate === null ? null : { label: t(`result.${unit}`), value: formatMoney(rate) };
  });
  const minimum = {
    label: t('result.tableMinimum', { modality }),
    value: formatMoney(result.floorValue),
  };
  return renderSection(t('result.comparison'), renderTiles([...rates, minimum]));
}

function renderOfferSection(calculation: Calculation, t: TFunction) {
  const { offer } = calculation;
  const verdict = judgeSavedOffer(calculation);
  if (!offer || !verdict) {
    return null;
  }
  const texts = describeVerdict(offer, verdict, t);
  const facts = renderFacts([
    {
      label: t(offer.includesTolls ? 'report.offerWithTolls' : 'report.offerWithoutTolls'),
      value: texts.offeredAmount,
    },
    offer.unit !== 'total' && { label: t('offer.total'), value: formatMoney(verdict.totalValue) },
    offer.includesTolls && { label: t('offer.freight'), value: formatMoney(verdict.freightValue) },
    { label: texts.minimumLabel, value: texts.minimumAmount },
  ]);
  const notice = renderNotice(texts.tone, texts.message, texts.title);
  return renderSection(t('offer.title'), html`<div class="offer">${facts} ${notice}</div>`);
}

function renderQuickContent(calculation: QuickCalculation, t: TFunction) {
  const { floorValue } = calculation.result;
  const perKm = calculateMinimumPerKm(floorValue, calculation.distanceKm);
  return [
    renderPanel([
      { label: t('floor.label'), value: formatMoney(floorValue) },
      { label: t('result.perKm'), value: formatMoney(perKm) },
    ]),
    renderEditionNotices(calculation, t),
    renderCargoSection(calculation, [], t),
    renderFloorSection(calculation, t),
  ];
}

function renderFullContent(calculation: FullCalculation, mapImage: string | null, t: TFunction) {
  const { result, costs, vehicle } = calculation;
  const vehicleDetails = [vehicle?.name, vehicle?.plate].flatMap(detail => detail || []);
  return [
    renderPanel([
      { label: t('result.finalValue'), value: formatMoney(result.finalValue) },
      { label: t('documents.freight'), value: formatMoney(result.freightValue) },
      { label: getTollsLabel(calculation, t), value: formatMoney(costs.tolls) },
    ]),
    isRaisedToFloor(result) &&
      renderNotice(
        'warning',
        t('result.raisedToFloor', { priceWithMargin: result.priceWithMargin }),
      ),
    renderEditionNotices(calculation, t),
    renderRouteSection(calculation, mapImage, t),
    renderCargoSection(calculation, vehicleDetails, t),
    renderColumns(renderFloorSection(calculation, t), renderCostSection(calculation, t)),
    renderComparisonSection(calculation, t),
    renderSummarySection(calculation, t),
  ];
}

export function buildReport(inputs: ReportInputs, translator: Translator): PdfDocument {
  const { calculation, mapImage } = inputs;
  const { t } = translator;
  const isFull = calculation.kind === 'full';
  const name = t(isFull ? 'report.fullName' : 'report.quickName');
  const content = [
    renderHeader(inputs, name, t),
    isFull ? renderFullContent(calculation, mapImage, t) : renderQuickContent(calculation, t),
    renderOfferSection(calculation, t),
  ];
  return {
    html: renderPage(
      {
        title: calculation.title,
        density: isFull ? 'compact' : 'spacious',
        content,
        footnote: t('report.rounding'),
      },
      translator,
    ),
    fileName: createPdfFileName(name, calculation.title),
  };
}
