import type { ModerationAction, OpenReport } from '@pet-social/domain';
import { sendNow } from './queue/define-edit';
import { usePaged, type PagedRead } from './reads/use-paged';

export function useOpenReports(): PagedRead<OpenReport> {
  return usePaged('listOpenReports', {});
}

/** Never queued: by the time that it was sent, the report could look different. */
export async function resolveReport(id: string, action: ModerationAction): Promise<void> {
  await sendNow('resolveReport', { params: { id }, body: { action } }, (draft) => draft.remove('abuseReport', id));
}
