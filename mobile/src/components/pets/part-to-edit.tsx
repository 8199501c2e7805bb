import { Screen } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { useLoadWhile, type PagedRead } from '@/data/reads/use-paged';
import { ApiError } from '@/lib/api-error';
import { useLatestDefined } from '@/lib/use-latest-defined';

const DELETED = new ApiError({ status: 404, code: 'not_found', detail: 'This entry has been deleted.' });

/** Stands in an address for the id of the entry with the latest date. */
export const LATEST = 'latest';

interface PartToEditProps<Part> {
  list: PagedRead<Part, unknown>;
  /** Left out for a new one. */
  id: string | undefined;
  children: (part?: Part) => ReactElement;
}

/** Finds a milestone or a health entry in its list, which is what the device has when it is offline. */
export function PartToEdit<Part extends { id: string }>({ list, id, children }: PartToEditProps<Part>): ReactElement {
  // Settled once, so that an entry which arrives later does not take over the form.
  const [wantedId, setWantedId] = useState(id);
  if (wantedId === LATEST && list.items[0]) setWantedId(list.items[0].id);
  const listed = list.items.find((item) => item.id === wantedId);
  // The form outlives a deletion on another device, with what was typed in it.
  const part = useLatestDefined(listed);
  useLoadWhile(list, id !== undefined && !part);
  if (id === undefined || part) return children(part);
  const error = list.error ?? list.moreError ?? (list.data && !list.hasMore ? DELETED : undefined);
  return (
    <Screen back>
      <ReadState read={{ error, refetch: list.refetch }} />
    </Screen>
  );
}
