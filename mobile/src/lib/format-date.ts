import { counted } from '@pet-social/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const HOUR = 60;
const DAY = 24 * HOUR;

/** "Jan 3, 2027". A bare day is read as local midnight, so the day shown is the day stored in every time zone. */
export function formatDay(dayOrInstant: string): string {
  return format(parseISO(dayOrInstant), 'PP');
}

export function timeOfDay(instant: string): string {
  return format(instant, 'p');
}

export function formatDateTime(instant: string): string {
  return `${formatDay(instant)}, ${timeOfDay(instant)}`;
}

export function formatMonth(instant: string): string {
  return format(instant, 'MMM yyyy');
}

/** "just now", "5 minutes ago", "3 days ago", and after a week the date. */
export function timeAgo(instant: string, now: number): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return 'just now';
  if (minutes < HOUR) return `${counted(minutes, 'minute')} ago`;
  if (minutes < DAY) return `${counted(Math.floor(minutes / HOUR), 'hour')} ago`;
  if (minutes < 7 * DAY) return `${counted(Math.floor(minutes / DAY), 'day')} ago`;
  return isSameYear(instant, now) ? format(instant, 'MMM d') : formatDay(instant);
}

/** "Today", "Yesterday" or the date, by the device's calendar. */
export function dayName(instant: string, now: number): string {
  const days = differenceInCalendarDays(now, instant);
  if (days <= 1) return days === 1 ? 'Yesterday' : 'Today';
  return isSameYear(instant, now) ? format(instant, 'EEEE, MMM d') : formatDay(instant);
}
