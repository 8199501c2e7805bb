import { formatISO } from 'date-fns/formatISO';
import type { FieldProps } from './field';

export interface DateFieldProps extends Omit<FieldProps, 'counter'> {
  /** `date` holds a calendar day as `YYYY-MM-DD`; `datetime` holds an ISO 8601 instant in UTC. */
  mode?: 'date' | 'datetime';
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  latest?: Date;
  /** Offers a way to empty the field. */
  optional?: boolean;
}

export function toDateValue(date: Date, mode: DateFieldProps['mode']): string {
  return mode === 'datetime' ? date.toISOString() : formatISO(date, { representation: 'date' });
}
