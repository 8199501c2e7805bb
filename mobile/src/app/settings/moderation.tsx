import { EmptyState, goBack, Screen, ScreenFrame } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { OpenReportCard } from '@/components/moderation/open-report-card';
import { useMe } from '@/data/me';
import { useOpenReports } from '@/data/moderation';

function OpenReports(): ReactElement {
  const reports = useOpenReports();
  return (
    <ScreenFrame back title="Moderation" caption="Open reports. What you do here is logged.">
      <PagedList
        list={reports}
        renderItem={(report) => <OpenReportCard key={report.id} report={report} />}
        empty={
          <EmptyState icon="checkmark-done-outline" title="No open reports" message="You are told when one comes in." />
        }
      />
    </ScreenFrame>
  );
}

export default function ModerationScreen(): ReactElement {
  if (useMe().data?.isModerator !== false) return <OpenReports />;
  return (
    <Screen back title="Moderation">
      <EmptyState
        icon="lock-closed-outline"
        tone="soft"
        title="For moderators only"
        message="Whoever runs this server chooses them."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
