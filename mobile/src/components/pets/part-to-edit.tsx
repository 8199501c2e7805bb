import { Screen } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { ApiError } from '@/lib/api-error';
import type { PagedRead } from '@/lib/queries/reads';
import { useLoadWhile } from '@/lib/queries/use-load-while';

const DELETED = new ApiError({ status: 404, code: 'not_found', detail: 'This entry has been deleted.' });

interface PartToEditProps<Part> {
  list: PagedRead<Part, unknown>;
  /** Left out for a new one. */
  id: string | undefined;
  children: (part?: Part) => ReactElement;
}

/** Finds a milestone or a health entry in its list, which is what the device has when it is offline. */
export function PartToEdit<Part extends { id: string }>({ list, id, children }: PartToEditProps<Part>): ReactElement {
  const listed = list.items.find((item) => item.id === id);
  // Held from when it is first found, so that the form outlives a refetch or a deletion.
  const [part, setPart] = useState(listed);
  if (listed && !part) setPart(listed);
  useLoadWhile(list, id !== undefined && !part);
  if (id === undefined || part) return children(part);
  const error = list.error ?? list.moreError ?? (list.data && !list.hasMore ? DELETED : undefined);
  return (
    <Screen back>
      <ReadState read={{ error, refetch: list.refetch }} />
    </Screen>
  );
}
