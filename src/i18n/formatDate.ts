import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';

/** Formats an ISO date or timestamp in local time. English names the month to avoid ambiguity. */
export function formatDate(isoDate: string, language: string | undefined): string {
  return format(parseISO(isoDate), language === 'en' ? 'd MMM yyyy' : 'dd/MM/yyyy');
}

/** Formats as "7 jan", for a date in the current year. */
export function formatDayAndMonth(isoDate: string, language: string): string {
  return format(parseISO(isoDate), 'd MMM', { locale: language === 'en' ? enUS : ptBR });
}
