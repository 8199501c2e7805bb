import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { normalizeForSearch } from '../common/text';
import type { HealthEntry } from './health-entry';

const DUE_SOON_DAYS = 30;

type Dates = { date: string; nextDueDate?: string | null };
type Treatment = Pick<HealthEntry, 'date' | 'nextDueDate' | 'title' | 'vaccine'>;

/** Dates that a save leaves as they are stored pass, so that an entry older than this rule can still be edited. */
export function dueDateError({ date, nextDueDate }: Dates, stored?: Dates): string | undefined {
  if (date === stored?.date && nextDueDate === stored.nextDueDate) return undefined;
  return nextDueDate && nextDueDate < date ? 'The next due date cannot be before the entry’s date.' : undefined;
}

const subjectOf = ({ vaccine, title }: Treatment): string => normalizeForSearch(vaccine ?? title);

/** A later entry for the same vaccine, or with the same title if there is none, settles an earlier one. */
export function dueStatus(entry: Treatment, timeline: Treatment[], today: string): 'due' | 'overdue' | undefined {
  if (!entry.nextDueDate) return undefined;
  const daysLeft = differenceInCalendarDays(parseISO(entry.nextDueDate), parseISO(today));
  if (daysLeft > DUE_SOON_DAYS) return undefined;
  if (timeline.some((other) => other.date > entry.date && subjectOf(other) === subjectOf(entry))) return undefined;
  return daysLeft < 0 ? 'overdue' : 'due';
}
