import { format, isValid, parse } from 'date-fns';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ImportError } from './importError';

interface ActTitle {
  /** Such as "Resolução ANTT nº 6.097/2026". */
  name: string;
  /** YYYY-MM-DD. */
  signedOn: string;
}

const TITLE_PATTERN =
  /^(resolução|portaria)(?: antt| suroc)? n[º°o.]* ?([\d.]+),? de (\d+)[º°]? de (\p{L}+) de (\d{4})\.?$/u;

function parseTitle(paragraph: string): ActTitle[] {
  const match = TITLE_PATTERN.exec(paragraph.toLowerCase());
  if (!match) {
    return [];
  }
  const [, actKind, actNumber, day, month, year] = match;
  const date = parse(`${day} ${month} ${year}`, 'd MMMM yyyy', 0, { locale: ptBR });
  if (!isValid(date)) {
    throw new ImportError(`The title "${paragraph}" has an invalid date.`);
  }
  const prefix = actKind === 'portaria' ? 'Portaria SUROC' : 'Resolução ANTT';
  return [{ name: `${prefix} nº ${actNumber}/${year}`, signedOn: format(date, 'yyyy-MM-dd') }];
}

/** Finds the one paragraph such as "RESOLUÇÃO ANTT Nº 6.084, DE 16 DE JULHO DE 2026". */
export function findActTitle(paragraphs: string[]): ActTitle {
  const titles = paragraphs.flatMap(parseTitle);
  const names = [...new Set(titles.map(title => title.name))];
  const [title] = titles;
  if (!title) {
    throw new ImportError(
      'The page has no title of a Resolução or Portaria. ' +
        'Check that its <meta charset> matches its encoding, or pass --act-name.',
    );
  }
  if (names.length > 1) {
    throw new ImportError(`The page has several titles (${names.join('; ')}). Pass --act-name.`);
  }
  return title;
}
