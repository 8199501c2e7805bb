import type { LostReport, NearbyReport, NewLostReport, PetSummary, ReportWithPet, Sighting } from '@pet-social/domain';
import { ApiError } from '@/lib/api-error';
import { isOnline } from '@/lib/connection';
import { changedNames } from '@/lib/forms/changed-fields';
import { useMe } from './me';
import { isInRange } from './own-places';
import { petName } from './pets';
import { defineEdit, sendNow } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useRecord, type Read } from './reads/use-record';
import { useRecords } from './records/store';
import { useIsWaiting } from './records/use-held';

export type LostPet = Pick<PetSummary, 'id' | 'name'>;

export function useReport(id: string): Read<ReportWithPet> {
  return useRecord('getLostReport', { params: { id } });
}

/** Only the server knows what is in range, so an edit can take a report out of this list but never adds one. */
export function useNearbyReports(query?: { include: 'followed' }): PagedRead<NearbyReport> & { isIncomplete: boolean } {
  const me = useMe().data;
  const includes = ({ state }: Partial<LostReport>): false | undefined => (state === 'active' ? undefined : false);
  const list = usePaged('listLostReports', { query }, { membership: { kind: 'report', includes } });
  // A new radius or home area may be among the settings that are waiting.
  const isIncomplete = useIsWaiting('owner', me?.id ?? '');
  // Followed pets are listed however far away they are.
  if (!me || !isIncomplete || query) return { ...list, isIncomplete };
  const items = list.items.filter((report) => report.owner.id === me.id || isInRange(me, report));
  return { ...list, items, isIncomplete };
}

export function useSightings(reportId: string): PagedRead<Sighting> {
  return usePaged(
    'listSightings',
    { params: { id: reportId } },
    {
      membership: {
        kind: 'sighting',
        includes: (sighting) => sighting.reportId === reportId,
        order: (one, other) => other.seenAt.localeCompare(one.seenAt),
      },
    },
  );
}

/** Never queued: an owner must know at once whether the alerts went out. */
export async function markLost(petId: string, body: NewLostReport): Promise<LostReport> {
  if (!isOnline()) {
    const detail = 'Not sent, because you’re offline. What you entered is kept, so try again once you’re connected.';
    throw new ApiError({ status: 0, code: 'offline', detail });
  }
  const report = await sendNow('markLost', { params: { id: petId }, body }, (draft, { id, state }) => {
    if (state === 'active') draft.update('pet', petId, { status: 'lost', activeReport: { id } });
  });
  // After a lost reply the server answers with the first attempt's report, and the member may have corrected it since.
  const { id: _id, ...fields } = { ...body, lastSeenAt: new Date(body.lastSeenAt).toISOString() };
  if (report.state === 'active' && changedNames(report, fields).length === 0) return report;
  return sendNow('updateLostReport', { params: { id: report.id }, body: fields });
}

const lostName = (records: Lookup, reportId: string): string =>
  petName(records, records.get('report', reportId)?.petId);

export const correctReport = defineEdit('updateLostReport', {
  label: ({ params }, records) => `Correct ${lostName(records, params.id)}’s lost report`,
  apply: (draft, { params, body }) => draft.update('report', params.id, body),
});

/** With those whose dismissal is still waiting, which screens no longer show. */
function savedSightingIds(reportId: string): string[] {
  const held = [...useRecords.getState().saved.sighting.values()];
  return held.filter(({ fields }) => fields.reportId === reportId).map(({ fields }) => fields.id);
}

/** For a pet that is already found, it only adds thanks. */
export const markFound = defineEdit('markFound', {
  label: ({ params }, records) => `Mark ${lostName(records, params.id)} found`,
  // A dismissal must arrive first, or the sighting earns Helper.
  alsoAfter: ({ params }) => savedSightingIds(params.id),
  apply(draft, { params, body }, closedAt) {
    for (const { id, reportId, reporterId = '' } of draft.all('sighting')) {
      if (reportId === params.id && body.helperIds?.includes(reporterId))
        draft.update('sighting', id, { thanked: true });
    }
    const report = draft.get('report', params.id);
    if (report?.state !== 'active') return;
    draft.update('report', params.id, { state: 'found', closedAt });
    draft.update('pet', report.petId ?? '', { status: 'normal', activeReport: null });
  },
});

export const renewReport = defineEdit('renewLostReport', {
  label: ({ params }, records) => `Renew ${lostName(records, params.id)}’s lost report`,
});

export const reportSighting = defineEdit('reportSighting', {
  label: ({ params }, records) => `Report a sighting of ${lostName(records, params.id)}`,
  apply(draft, { params, body }, createdAt) {
    const report = draft.get('report', params.id);
    const reporterId = draft.me?.id ?? '';
    draft.add('sighting', {
      id: String(body.id),
      reportId: params.id,
      reporterId,
      reporter: { id: reporterId },
      hasPin: typeof body.lat === 'number',
      lat: body.lat ?? report?.lat,
      lng: body.lng ?? report?.lng,
      note: body.note ?? '',
      seenAt: body.seenAt ?? createdAt,
      createdAt,
      thanked: false,
    });
  },
});

export const removeSighting = defineEdit('removeSighting', {
  label: () => 'Remove a sighting',
  apply: (draft, { params }) => draft.remove('sighting', params.id),
});
