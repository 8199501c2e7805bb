import type { ReportWithPet } from '@pet-social/domain';
import { Notice, Screen } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { useReport } from '@/data/lost';
import { useMe } from '@/data/me';
import { ClosedNotice } from './closed-notice';

const NOT_FOR_YOU = {
  owner: 'Only the pet’s owner can do this.',
  others: 'This is your own pet. Edit the report to say where they were last seen.',
};

interface ActiveReportProps {
  /** Shown while there is no form. */
  title: string;
  openTo: keyof typeof NOT_FOR_YOU;
  children: (report: ReportWithPet) => ReactElement;
}

/** Shows a form only while the report in the route's `id` is active. */
export function ActiveReport({ title, openTo, children }: ActiveReportProps): ReactElement {
  const read = useReport(useLocalSearchParams<{ id: string }>().id);
  const me = useMe().data;
  const report = me && read.data;
  const isActive = report?.state === 'active';
  if (isActive && (report.owner.id === me?.id) === (openTo === 'owner')) return children(report);
  return (
    <Screen back title={title}>
      {!report && <ReadState read={read} />}
      {report && (isActive ? <Notice message={NOT_FOR_YOU[openTo]} /> : <ClosedNotice report={report} />)}
    </Screen>
  );
}
