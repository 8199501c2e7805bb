import type { ReportWithPet } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';

/** Says why a report that is no longer active has ended. */
export function ClosedNotice({ report: { state, pet } }: { report: ReportWithPet }): ReactElement {
  if (state === 'found')
    return <Notice tone="good" title={`${pet.name} has been found`} message="The report is closed." />;
  return <Notice title="This report has ended" message="Members are no longer asked to look out." />;
}
