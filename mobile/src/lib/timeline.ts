import { formatISO } from 'date-fns/formatISO';

interface Dated {
  date: string;
  createdAt: string;
}

/** The server's order, for a list with waiting edits laid over it. */
export function latestFirst<Each extends Dated>(items: Each[]): Each[] {
  const place = ({ date, createdAt }: Dated): string => date + createdAt;
  return [...items].sort((one, other) => place(other).localeCompare(place(one)));
}

export function today(): string {
  return formatISO(new Date(), { representation: 'date' });
}
