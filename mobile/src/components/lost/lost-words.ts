export function dayAndTime(instant: string): string {
  return new Date(instant).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

export function distanceInWords(km: number): string {
  if (km < 0.1) return 'Very near';
  return `${Number(km.toFixed(km < 10 ? 1 : 0))} km away`;
}
