import {
  ALERT_RADIUS_KM,
  describeOffset,
  distanceKm,
  formatDistance,
  NEVER_PAY,
  type ReportWithPet,
  type Sighting,
} from '@pet-social/domain';
import { Button, Card, Notice, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PlaceLink } from '@/components/places/place-link';
import { Quote } from '@/components/trust/quote';
import { ReportButton } from '@/components/trust/report-button';
import { Fact } from '@/components/trust/trust-facts';
import { markFound } from '@/data/lost';
import { useMe } from '@/data/me';
import { showOutcome } from '@/data/queue/show-outcome';
import { formatDateTime } from '@/lib/format-date';
import { ReporterFacts } from './reporter-facts';
import { offerToDismiss, offerToTakeBack } from './sighting-questions';

interface SightingProps {
  sighting: Sighting;
  report: ReportWithPet;
}

function OwnerButtons({ sighting, report }: SightingProps): ReactElement {
  const { id, reporter, thanked } = sighting;
  const name = `@${reporter.handle}’s sighting`;
  const dismiss = (): Promise<void> => offerToDismiss(sighting, report.state === 'active');

  function thank(): void {
    const thanks = { params: { id: report.id }, body: { helperIds: [reporter.id] } };
    void showOutcome(markFound.queue(thanks, { label: `Thank @${reporter.handle}` }), {
      saved: `Your thanks are on @${reporter.handle}’s profile.`,
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {report.state === 'found' && !thanked && (
        <Button compact className="w-full" icon="heart" label={`Thank @${reporter.handle}`} onPress={thank} />
      )}
      <ReportButton className="grow" subject="sighting" subjectId={id} name={name} onSent={dismiss} />
      <Button
        variant="outlined"
        compact
        className="grow"
        icon="close"
        label="Dismiss"
        aria-label={`Dismiss ${name}`}
        onPress={dismiss}
      />
    </View>
  );
}

/** A sighting, as the pet's owner or its reporter sees it. The owner also gets what they need to judge it. */
export function SightingCard({ sighting, report }: SightingProps): ReactElement {
  const { reporter, note, hasPin, seenAt, thanked } = sighting;
  const isOwnPet = useMe().data?.id === report.owner.id;
  const km = distanceKm(report, sighting);
  // Nobody this far away can have been alerted.
  const isFar = km > ALERT_RADIUS_KM.max;
  return (
    <Card role="group" aria-label={`Sighting by @${reporter.handle}`}>
      <OwnerChip owner={reporter} />
      {isOwnPet && isFar && (
        <Notice
          tone="caution"
          title={`${formatDistance(km)} away`}
          message="Lost pets seldom turn up this far off. Ask for a new photo before you act on it."
        />
      )}
      {note !== '' && <Quote text={note} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="note" className="shrink">
          Seen {formatDateTime(seenAt)}
        </Text>
        {!hasPin && <Tag icon="chatbox-outline" label="No pin, words only" />}
        {thanked && <Tag tone="clay" icon="heart" label="Thanked" />}
      </View>
      {hasPin && (
        <PlaceLink
          point={sighting}
          label={`Seen by @${reporter.handle}`}
          title={describeOffset(report, sighting, 'where it was last seen')}
        />
      )}
      {isOwnPet ? (
        <>
          <View className="gap-2">
            <ReporterFacts reporter={reporter} />
            {report.state !== 'found' && <Fact icon="hand-left" tone="caution" text={NEVER_PAY} />}
          </View>
          <OwnerButtons sighting={sighting} report={report} />
        </>
      ) : (
        <Button variant="outlined" compact label="Take back" onPress={() => offerToTakeBack(sighting)} />
      )}
    </Card>
  );
}
