import { lightFormat } from 'date-fns/lightFormat';

/** Returns local noon of a YYYY-MM-DD date. A daylight saving change can skip midnight. */
export function parsePickerDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function formatPickerDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
