import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

interface Dated {
  date: string;
  createdAt: string;
}

/** The server's order, for a list with waiting edits laid over it. */
export function latestFirst<Each extends Dated>(items: Each[]): Each[] {
  const place = ({ date, createdAt }: Dated): string => date + createdAt;
  return [...items].sort((one, other) => place(other).localeCompare(place(one)));
}

/** Parsed as local midnight, so the day shown is the day stored in every time zone. */
export function dayInWords(day: string): string {
  return parseISO(day).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

export function today(): string {
  return formatISO(new Date(), { representation: 'date' });
}
