/** Returns the body's text with its whitespace collapsed. Entities stay as they are. */
export function readText({ html }: { html: string }): string {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
