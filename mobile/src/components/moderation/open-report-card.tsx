import { ABUSE_REASON_TITLES, REPORTED_THINGS, type OpenReport } from '@pet-social/domain';
import { Card, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { Quote } from '@/components/trust/quote';
import { formatDateTime } from '@/lib/format-date';
import { ReportActions } from './report-actions';
import { ReportedMedia } from './reported-media';

export function OpenReportCard({ report }: { report: OpenReport }): ReactElement {
  const { subject, reason, content, media, removable, owner, reporter, note, createdAt } = report;
  const thing = REPORTED_THINGS[subject];
  return (
    <Card
      role="group"
      aria-label={`Report of ${thing} by @${owner.handle}`}
      label={thing}
      badge={<Tag tone="caution" icon="flag" label={ABUSE_REASON_TITLES[reason]} />}
    >
      <OwnerChip owner={owner} />
      {owner.suspended && <Tag tone="alarm" label="Suspended" className="self-start" />}
      {media && <ReportedMedia media={media} />}
      {content !== '' && <Quote text={content} />}
      {!removable && <Text variant="note">There is nothing left to remove.</Text>}
      <View className="gap-1 rounded-inset bg-raised p-3">
        <Text variant="note">
          Reported by {reporter ? `@${reporter.handle}` : 'a former member'} · {formatDateTime(createdAt)}
        </Text>
        {note !== '' && <Text selectable>{note}</Text>}
      </View>
      <ReportActions report={report} />
    </Card>
  );
}
