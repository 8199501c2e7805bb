import * as z from 'zod';

const EARLIEST_DAY = '1800-01-01';
/** A calendar day starts first at UTC+14, and a member there may enter their own today. */
const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

export const recordId = z.guid('That is not a valid id.').toLowerCase();
export const byId = z.object({ id: recordId });

export function calendarDay(label: string): z.ZodISODate {
  return z.iso
    .date({ error: `${label} must be a real date, written as YYYY-MM-DD.`, abort: true })
    .refine((day) => day >= EARLIEST_DAY, `${label} is too long ago.`);
}

export function pastDay(label: string): z.ZodISODate {
  const latestToday = (): string => new Date(Date.now() + EARLIEST_ZONE_MS).toISOString().slice(0, 10);
  return calendarDay(label).refine((day) => day <= latestToday(), `${label} cannot be in the future.`);
}

function degrees(label: string, limit: number): z.ZodNumber {
  return z.number(`${label} must be a number between -${limit} and ${limit}.`).min(-limit).max(limit);
}

export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);
export const geoPoint = z.object({ lat: latitude, lng: longitude });
export type GeoPoint = z.infer<typeof geoPoint>;
