/**
 * The quote that a client receives. It leaves out the costs, margin, profit and offer, and the
 * names that the user wrote for themselves: the calculation's title, the route's and the vehicle's.
 */
import type { TFunction } from 'i18next';
import type { Calculation } from '../domain/calculation';
import { formatMoney } from '../domain/decimal';
import { findNewerAct, getNextRevisionDate, isRevisionOverdue } from '../domain/editions';
import { getTaxIdKind } from '../domain/issuerFields';
import { formatQuantity, NUMBER_RULES } from '../domain/numberRules';
import { formatQuoteNumber, type IssuerDetails, type Quote } from '../domain/quote';
import { calculateQuoteAmounts } from '../domain/quoteAmounts';
import { formatDate } from '../i18n/formatDate';
import { createPdfFileName } from './fileName';
import { html } from './html';
import {
  type AmountRow,
  type PdfDocument,
  renderAmountTable,
  renderFacts,
  renderNotice,
  renderPage,
  renderSection,
  type Translator,
} from './parts';
import { getTollsLabel, renderCargoSection, renderRouteSection } from './tripSections';

interface QuoteInputs {
  calculation: Calculation;
  quote: Quote;
  issuer: IssuerDetails;
  /** A data URI, or null to leave the map out. */
  mapImage: string | null;
}

function renderHeader({ issuer, quote }: QuoteInputs, { t, language }: Translator) {
  const issuerDetails = [
    issuer.taxId && `${getTaxIdKind(issuer.taxId)} ${issuer.taxId}`,
    issuer.rntrc && `${t('issuerForm.rntrc')} ${issuer.rntrc}`,
    issuer.phone,
  ];
  const clientFacts = renderFacts([
    { label: t('quoteDocument.client'), value: quote.clientName },
    { label: t('quoteDocument.issuedOn'), value: formatDate(quote.issuedOn, language) },
    { label: t('quoteDocument.validUntil'), value: formatDate(quote.validUntil, language) },
  ]);
  const number = t('quoteDocument.number', { number: formatQuoteNumber(quote) });
  return html`
    <header class="spread">
      <div class="issuer">
        <h1 class="user-text">${issuer.name}</h1>
        <p>${issuerDetails.filter(Boolean).join(' · ')}</p>
      </div>
      <div class="aside">
        <b>${t('quoteDocument.name')}</b>
        <p class="quote-number">${number}</p>
      </div>
    </header>
    <div class="client">${clientFacts}</div>
  `;
}

/** The claim is qualified when the act behind the floor may not be the one in force. */
function renderFloorStatement(calculation: Calculation, quote: Quote, t: TFunction) {
  const { modality, tableVersion, freightDate, result } = calculation;
  const detail = t('quoteDocument.floorDetail', {
    floor: result.floorValue,
    modality,
    tableVersion,
    freightDate,
  });
  // A quote offers a future trip, so the table in force when it is issued matters too.
  const date = quote.issuedOn > freightDate ? quote.issuedOn : freightDate;
  const act = findNewerAct(date, tableVersion);
  if (!act && !isRevisionOverdue(date)) {
    return renderNotice('success', detail, t('quoteDocument.meetsFloor'));
  }
  const caveat = act
    ? t('quoteDocument.newerAct', { act })
    : t('quoteDocument.revisionOverdue', { date: getNextRevisionDate() });
  return renderNotice('warning', `${detail} ${caveat}`, t('quoteDocument.meetsEarlierFloor'));
}

function renderPriceSection({ calculation, quote }: QuoteInputs, t: TFunction) {
  const { freight, tolls, icms, total } = calculateQuoteAmounts(calculation, quote.icmsPct);
  const { cargoType, distanceKm, emptyReturn } = calculation;
  const freightRow = {
    label: t('documents.freight'),
    detail: t(
      emptyReturn ? 'quoteDocument.freightDetailWithReturn' : 'quoteDocument.freightDetail',
      {
        cargo: t(`cargoTypes.${cargoType}.name`),
        distanceKm,
      },
    ),
    value: formatMoney(freight),
  };
  const tollsRow = tolls.gt(0)
    ? { label: getTollsLabel(calculation, t), value: formatMoney(tolls) }
    : {
        label: t('costs.tolls'),
        detail: t('quoteDocument.noTollsDetail'),
        value: t('quoteDocument.noTolls'),
      };
  const rows: AmountRow[] = [freightRow, tollsRow];
  if (icms.gt(0)) {
    const percentage = formatQuantity(quote.icmsPct, NUMBER_RULES.icmsPct);
    rows.push({
      label: t('quoteDocument.icms', { percentage }),
      detail: t('quoteDocument.icmsDetail'),
      value: formatMoney(icms),
    });
  }
  return renderSection(t('quoteDocument.price'), [
    renderAmountTable(rows),
    html`
      <p class="panel spread quote-total">
        ${t('quoteDocument.total')} <strong>${formatMoney(total)}</strong>
      </p>
    `,
    renderFloorStatement(calculation, quote, t),
  ]);
}

export function buildQuote(inputs: QuoteInputs, translator: Translator): PdfDocument {
  const { calculation, quote, mapImage } = inputs;
  const { t } = translator;
  const title = t('quoteDocument.numberedName', { number: formatQuoteNumber(quote) });
  const content = [
    renderHeader(inputs, translator),
    renderRouteSection(calculation, mapImage, t),
    renderCargoSection(calculation, [], t),
    renderPriceSection(inputs, t),
    quote.notes &&
      renderSection(t('quoteDocument.notes'), html`<p class="notes user-text">${quote.notes}</p>`),
  ];
  const footnote = t('quoteDocument.disclaimer');
  return {
    html: renderPage({ title, density: 'spacious', content, footnote }, translator),
    fileName: createPdfFileName(title, quote.clientName),
  };
}
