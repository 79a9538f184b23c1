import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar date as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
