import { formatISO } from 'date-fns/formatISO';

interface Dated {
  date: string;
  createdAt: string;
}

/** The server's order of milestones and health entries. */
export function latestFirst(one: Dated, other: Dated): number {
  return (other.date + other.createdAt).localeCompare(one.date + one.createdAt);
}

export function today(): string {
  return formatISO(new Date(), { representation: 'date' });
}
