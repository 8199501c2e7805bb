import { format } from 'date-fns/format';

export function dayAndTime(instant: string): string {
  return format(instant, 'd MMM yyyy, p');
}

export function distanceInWords(km: number): string {
  if (km < 0.1) return 'Very near';
  return `${Number(km.toFixed(km < 10 ? 1 : 0))} km away`;
}
