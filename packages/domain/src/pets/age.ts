// A pet's age in words, and the birth date that stands for one that is only roughly known.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';
import { counted } from '../common/text';
import type { DatePrecision, PetValues } from './pet-fields';

export type Birth = Pick<PetValues, 'birthDate' | 'birthDatePrecision'>;
export type AgeUnit = 'weeks' | 'months' | 'years';

const asDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');
export const isRough = (precision: DatePrecision | null): boolean => precision === 'month' || precision === 'year';

/** "About 4 years" is known to the year, and "about 6 weeks" to the month. */
export function birthFromAge(count: number, unit: AgeUnit, today: Date): Birth {
  return { birthDate: asDay(sub(today, { [unit]: count })), birthDatePrecision: unit === 'years' ? 'year' : 'month' };
}

/** The middle of the year or month, which is wrong by the least, unless that is still to come. Months count from 1. */
export function birthInPeriod(year: number, month: number | null, today: Date): Birth {
  const [mm, dd] = month ? [`${month}`.padStart(2, '0'), '15'] : ['07', '01'];
  const day = `${year}-${mm}-${dd}`;
  const isUnderWay = asDay(today).startsWith(day.slice(0, month ? 7 : 4));
  return {
    birthDate: isUnderWay && day > asDay(today) ? asDay(today) : day,
    birthDatePrecision: month ? 'month' : 'year',
  };
}

function exactAge(days: number, months: number): string {
  if (days < 14) return counted(days, 'day');
  if (months < 3) return counted(Math.floor(days / 7), 'week');
  return months < 12 ? counted(months, 'month') : counted(Math.floor(months / 12), 'year');
}

function roughAge(days: number, months: number, precision: DatePrecision | null): string {
  if (months < 3 && precision === 'month') return counted(Math.max(1, Math.round(days / 7)), 'week');
  if (months < (precision === 'month' ? 24 : 12)) return counted(Math.max(1, months), 'month');
  return counted(Math.round(months / 12), 'year');
}

/** In the largest unit that an owner would use: "3 months old", or "About 4 years old". */
export function formatAge({ birthDate, birthDatePrecision }: Birth, today: Date): string | null {
  if (!birthDate) return null;
  const days = differenceInCalendarDays(today, parseISO(birthDate));
  const months = differenceInMonths(today, parseISO(birthDate));
  if (isRough(birthDatePrecision)) return `About ${roughAge(days, months, birthDatePrecision)} old`;
  return days < 1 ? 'Born today' : `${exactAge(days, months)} old`;
}

/** A memorial's years: "2011–2025", "About 2011–2025" or "Died 2025". */
export function formatLifeYears({ birthDate, birthDatePrecision }: Birth, diedOn: string): string {
  const [born, died] = [birthDate?.slice(0, 4), diedOn.slice(0, 4)];
  if (!born) return `Died ${died}`;
  if (born === died) return died;
  return `${birthDatePrecision === 'year' ? 'About ' : ''}${born}–${died}`;
}

/** Too young to have been taught anything. */
export function isNewborn({ birthDate }: Birth, today: Date): boolean {
  return birthDate !== null && differenceInMonths(today, parseISO(birthDate)) < 3;
}
