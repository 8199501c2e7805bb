import type { LostReport, NewLostReport, OwnerSummary, PetSummary, ReportWithPet } from '@pet-social/domain';
import { ApiError } from '@/lib/api-error';
import { callApi } from '@/lib/client';
import { isOnline } from '@/lib/connection';
import { defineEdit, patchCache } from '@/lib/edits/define-edit';
import { changeItems, changeRecord, type Patch } from '@/lib/edits/patches';
import type { ReadName } from '@/lib/endpoints';
import { refetchReads } from '@/lib/queries/cache';
import { useRecord, type Read } from '@/lib/queries/reads';

/** The reads that say whether a pet is lost. */
export const SHOWS_LOST: ReadName[] = ['getPet', 'getLostReport', 'listLostReports', 'listMyPets'];

export type LostPet = Pick<PetSummary, 'id' | 'name'>;

export function useReport(id: string): Read<ReportWithPet> {
  return useRecord('getLostReport', { params: { id } });
}

/** Never queued: an owner must know at once whether the alerts went out. */
export async function markLost(petId: string, body: NewLostReport): Promise<void> {
  if (!isOnline()) {
    const detail = 'No alerts were sent. What you entered is kept, so try again once you’re connected.';
    throw new ApiError({ status: 0, code: 'offline', detail });
  }
  const params = { id: petId };
  const activeReport = await callApi('markLost', { params, body });
  patchCache(changeRecord('getPet', { params }, (pet) => ({ ...pet, status: 'lost', activeReport })));
  void refetchReads(...SHOWS_LOST);
}

function changeReport(id: string, pet: LostPet, fields: Partial<LostReport>): Patch[] {
  const changed = <Report extends LostReport>(report: Report): Report =>
    report.id === id ? { ...report, ...fields } : report;
  const isActive = ({ state }: LostReport): boolean => state === 'active';
  return [
    changeRecord('getLostReport', { params: { id } }, changed),
    changeItems('listLostReports', {}, (reports) => reports.map(changed).filter(isActive)),
    changeRecord('getPet', { params: { id: pet.id } }, (profile) => {
      const report = profile.activeReport && changed(profile.activeReport);
      if (report && isActive(report)) return { ...profile, activeReport: report };
      return { ...profile, status: 'normal', activeReport: null };
    }),
  ];
}

export const correctReport = defineEdit('updateLostReport', {
  label: (_input, pet: LostPet) => `Correct ${pet.name}’s lost report`,
  show: ({ params, body }, pet) => changeReport(params.id, pet, body),
});

export const markFound = defineEdit('markFound', {
  label: (_input, pet: LostPet) => `Mark ${pet.name} found`,
  show: ({ params }, pet) => changeReport(params.id, pet, { state: 'found' }),
  refetch: SHOWS_LOST,
});

export const renewReport = defineEdit('renewLostReport', {
  label: (_input, pet: LostPet) => `Renew ${pet.name}’s lost report`,
  refetch: SHOWS_LOST,
});

interface Seen {
  petName: string;
  reporter: OwnerSummary;
  createdAt: string;
}

export const reportSighting = defineEdit('reportSighting', {
  label: (_input, { petName }: Seen) => `Report a sighting of ${petName}`,
  show: ({ params, body }, { reporter, createdAt }) => {
    const known = { id: String(body.id), reportId: params.id, reporterId: reporter.id, reporter, createdAt };
    const standing = {
      createdAt,
      vouchCount: 0,
      establishedVouchCount: 0,
      knownVoucherCount: 0,
      knownVouchers: [],
      yourVouch: null,
    };
    const place = { hasPin: typeof body.lat === 'number', lat: body.lat ?? 0, lng: body.lng ?? 0 };
    const sighting = {
      ...known,
      ...place,
      note: body.note ?? '',
      seenAt: body.seenAt ?? createdAt,
      thanked: false,
      reporter: { ...standing, ...reporter },
    };
    return [changeItems('listSightings', { params }, (sightings) => [sighting, ...sightings])];
  },
});
