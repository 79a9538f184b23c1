/** The building blocks of both documents. None of them knows about freight. */
import type { i18n as I18n } from 'i18next';
import { html, type Html, type HtmlValue } from './html';
import { LOGO, type NoticeTone, renderToneIcon } from './icons';
import { DOCUMENT_STYLES, PREVIEW_WIDTH } from './styles';

export interface PdfDocument {
  /** Self-contained: it has no script and loads nothing from the network. */
  html: string;
  fileName: string;
}

export type Translator = Pick<I18n, 't' | 'language'>;

export interface Fact {
  label: string;
  value: string;
}

export interface AmountRow extends Fact {
  detail?: string;
  isTotal?: boolean;
}

interface Page {
  title: string;
  density: 'compact' | 'spacious';
  content: HtmlValue;
  footnote: string;
}

export function renderPage(page: Page, { t, language }: Translator): string {
  const styleElement: Html = { markup: `<style>${DOCUMENT_STYLES}</style>` };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH}" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${page.title}</title>
        ${styleElement}
      </head>
      <body class="${page.density}">
        ${page.content}
        <footer class="spread">
          <p>${page.footnote}</p>
          <p class="brand">${LOGO} ${t('documents.signature')}</p>
        </footer>
      </body>
    </html>`.markup;
}

export function renderSection(title: string, content: HtmlValue): Html {
  return html`
    <section>
      <h2>${title}</h2>
      ${content}
    </section>
  `;
}

export function renderColumns(...columns: Html[]): Html {
  return html`<div class="columns">${columns}</div>`;
}

/** Labels above values, side by side. A falsy entry is left out. */
export function renderFacts(facts: (Fact | false | null)[]): Html {
  const items = facts.map(
    fact =>
      fact &&
      html`
        <div>
          <dt>${fact.label}</dt>
          <dd class="user-text">${fact.value}</dd>
        </div>
      `,
  );
  return html`<dl class="facts">${items}</dl>`;
}

export function renderTiles(facts: (Fact | null)[]): Html {
  return html`<div class="tiles">${renderFacts(facts)}</div>`;
}

/** The first fact is the document's leading number. */
export function renderPanel(facts: Fact[]): Html {
  return html`<div class="panel">${renderFacts(facts)}</div>`;
}

export function renderAmountTable(rows: AmountRow[]): Html {
  const tableRows = rows.map(
    ({ label, detail, value, isTotal }) => html`
      <tr class="${isTotal && 'total'}">
        <th scope="row">${label} <small>${detail}</small></th>
        <td>${value}</td>
      </tr>
    `,
  );
  return html`
    <table>
      ${tableRows}
    </table>
  `;
}

export function renderNotice(tone: NoticeTone, message: string, title?: string): Html {
  return html`
    <div class="notice ${tone}">
      ${renderToneIcon(tone)}
      <p>${title && html`<strong>${title}</strong>`} ${message}</p>
    </div>
  `;
}
