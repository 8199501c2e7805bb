import { goBack, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { ReportForm } from '@/components/trust/report-form';

export default function ReportMemberScreen(): ReactElement {
  return (
    <Screen back title="Report a member" caption="This works even if one of you has blocked the other.">
      <ReportForm subject="owner" name="a member" onSent={goBack} />
    </Screen>
  );
}
