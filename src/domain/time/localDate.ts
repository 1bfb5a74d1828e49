import { lightFormat } from 'date-fns/lightFormat';

/** Returns the date of `time` in the phone's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
