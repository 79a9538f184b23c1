import escapeHtml from 'escape-html';

/** A fragment that is inserted into a template as it is. Only `html` creates one from user text. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except a fragment. As in JSX, false prints nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
