import { counted, type PetSummary } from '@pet-social/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

export function speciesAndBreed({ speciesName, breed }: Pick<PetSummary, 'speciesName' | 'breed'>): string {
  return breed ? `${speciesName} · ${breed}` : speciesName;
}

const old = (count: number, unit: string): string => `${counted(count, unit)} old`;

/** In the largest unit that an owner would use. */
export function formatAge(birthDate: string, today: Date): string {
  const born = parseISO(birthDate);
  const days = differenceInCalendarDays(today, born);
  const months = differenceInMonths(today, born);
  if (days < 1) return 'Born today';
  if (days < 14) return old(days, 'day');
  if (months < 3) return old(Math.floor(days / 7), 'week');
  return months < 12 ? old(months, 'month') : old(Math.floor(months / 12), 'year');
}
