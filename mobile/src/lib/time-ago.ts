import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const HOUR = 60;
const DAY = 24 * HOUR;

/** "now", "5 min", "2 h", "3 d", and after a week the date. */
export function timeAgo(instant: string, now: number): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return 'now';
  if (minutes < HOUR) return `${minutes} min`;
  if (minutes < DAY) return `${Math.floor(minutes / HOUR)} h`;
  if (minutes < 7 * DAY) return `${Math.floor(minutes / DAY)} d`;
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'PP');
}

/** "Today", "Yesterday" or the date, by the device's calendar. */
export function dayName(instant: string, now: number): string {
  const days = differenceInCalendarDays(now, instant);
  if (days <= 1) return days === 1 ? 'Yesterday' : 'Today';
  return format(instant, isSameYear(instant, now) ? 'EEEE, MMM d' : 'PP');
}
