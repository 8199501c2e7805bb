import { ApiError } from '@/lib/api-error';
import type { AnyInput, ApiResponse, ReadInput, ReadName } from '@/lib/endpoints';
import { isRemoved } from '../records/kinds';
import { resolve } from '../records/resolve';
import { recordKind, responseShape } from '../records/shapes';
import { useRecords } from '../records/store';
import { subjectOf } from './fetch-page';
import { refetch, usePages, type Read, type ReadOptions } from './use-pages';

export type { Read };

const REMOVED = new ApiError({ status: 404, code: 'not_found', detail: 'This is no longer here.' });

/** Reads one response. A record that other responses have brought in full shows at once, and offline. */
export function useRecord<Name extends ReadName>(
  name: Name,
  input: ReadInput<Name>,
  options: ReadOptions = {},
): Read<ApiResponse<Name>> {
  const { pages, failure, watcher } = usePages(name, input as AnyInput, options);
  const shape = responseShape(name);
  const kind = recordKind(shape);
  const id = subjectOf(watcher.key, pages);
  const stored = pages[0]?.data ?? (kind && id ? { id } : undefined);
  const held = useRecords(({ shown }) => resolve(shown, shape, stored) as ApiResponse<Name> | undefined);
  const removed = useRecords(({ shown }) => (kind && id && isRemoved(shown, kind, id) ? REMOVED : undefined));

  const data = failure?.isGone ? undefined : held;
  const error = failure?.isGone ? failure : (removed ?? failure);
  return { data, error: data === undefined ? error : undefined, refetch, readAt: pages[0]?.readAt ?? 0 };
}
