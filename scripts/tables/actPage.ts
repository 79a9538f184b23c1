/** Extracts the text of an act from a page of the Diário Oficial or ANTTlegis. */
import { loadBuffer } from 'cheerio';
import { ImportError } from './importError';

/** The table rows between one "TABELA X" heading and the next, as cell texts. */
export interface TableSection {
  letter: string;
  rows: string[][];
}

export interface ActPage {
  paragraphs: string[];
  sections: TableSection[];
}

const PARAGRAPH_SELECTOR = 'p, h1, h2, h3, h4, h5, h6';
const HEADING_PATTERN = /^TABELA ([A-Z]) ?(?:[-–—:]|$)/i;
/** Excludes the site's own tables. ANTTlegis puts the header and the body in separate tables. */
const COEFFICIENT_TABLE_PATTERN = /\(CCD?\)|eixos/i;

/** Removes invisible format characters and collapses whitespace, no-break spaces included. */
function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/\p{Format}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function parseActPage(html: Buffer): ActPage {
  const $ = loadBuffer(html);
  const paragraphs: string[] = [];
  const sections: TableSection[] = [];
  $('br').replaceWith(' ');

  for (const element of $(`${PARAGRAPH_SELECTOR}, table:not(:has(table))`)) {
    const text = normalizeText($(element).text());
    if (element.tagName !== 'table') {
      paragraphs.push(text);
      const letter = HEADING_PATTERN.exec(text)?.[1];
      if (letter) {
        sections.push({ letter: letter.toUpperCase(), rows: [] });
      }
    } else if (COEFFICIENT_TABLE_PATTERN.test(text)) {
      const section = sections.at(-1);
      if (!section) {
        throw new ImportError('A table of coefficients has no "TABELA X" heading before it.');
      }
      for (const row of $(element).find('tr')) {
        const cells = [...$(row).children()].flatMap(cell => {
          const columnSpan = Math.max(1, parseInt(cell.attribs.colspan ?? '', 10) || 1);
          return [normalizeText($(cell).text()), ...Array<string>(columnSpan - 1).fill('')];
        });
        section.rows.push(cells);
      }
    }
  }
  return { paragraphs, sections: sections.filter(section => section.rows.length > 0) };
}
