import { MAX_THANKED_HELPERS, type Sighting } from '@pet-social/domain';
import { Button, Chip, ChipRow, Notice, Sheet, Skeleton, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerLine } from '@/components/owners/owner-line';
import { markFound, useSightings } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { offerToDismiss } from './sighting-questions';

interface HelperRowProps {
  sighting: Sighting;
  thanked: boolean;
  onToggle: () => void;
}

function HelperRow({ sighting, thanked, onToggle }: HelperRowProps): ReactElement {
  const { reporter, note } = sighting;
  return (
    <View className="gap-2 rounded-inset border border-hairline p-3">
      <View className="flex-row">
        <OwnerLine owner={reporter} />
      </View>
      {note !== '' && (
        <Text tone="soft" numberOfLines={2}>
          {note}
        </Text>
      )}
      <ChipRow>
        <Chip
          icon="heart-outline"
          label="Thank"
          aria-label={`Thank @${reporter.handle}`}
          selected={thanked}
          onPress={onToggle}
        />
        <Chip
          icon="close"
          label="Dismiss as false"
          aria-label={`Dismiss as false: @${reporter.handle}’s sighting`}
          onPress={() => offerToDismiss(sighting, true)}
        />
      </ChipRow>
    </View>
  );
}

interface FoundSheetProps {
  reportId: string;
  petName: string;
  onClose: () => void;
}

/** Confirms that a pet is back, and asks who helped. The answer is optional, and can be given later. */
export function FoundSheet({ reportId, petName, onClose }: FoundSheetProps): ReactElement {
  const sightings = useSightings(reportId);
  const [chosen, setChosen] = useState<string[]>([]);
  const toggle = (id: string): void =>
    setChosen(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);

  function confirm(): void {
    void showOutcome(
      markFound.queue({ params: { id: reportId }, body: { helperIds: chosen.slice(0, MAX_THANKED_HELPERS) } }),
      {
        saved: `Welcome home, ${petName}.`,
        waiting: 'Not sent yet. Others still see the alert until it is.',
      },
    );
    onClose();
  }

  return (
    <Sheet open title={`Is ${petName} back?`} onClose={onClose}>
      <Text tone="soft">This ends the alert, and tells everyone who got it.</Text>
      {!sightings.data && !sightings.error && <Skeleton />}
      {sightings.error && (
        <Notice tone="caution" message="The sightings didn’t load. You can thank people later, from the report." />
      )}
      {sightings.items.length > 0 && (
        <View className="gap-1">
          <Text variant="strong">Who helped? (optional)</Text>
          <Text variant="note">
            Your thanks show on their profile. Every sighting earns the Helper badge unless you dismiss it first.
          </Text>
        </View>
      )}
      {sightings.items.map((sighting) => (
        <HelperRow
          key={sighting.id}
          sighting={sighting}
          thanked={chosen.includes(sighting.reporterId)}
          onToggle={() => toggle(sighting.reporterId)}
        />
      ))}
      {sightings.hasMore && <Button variant="plain" label="More sightings" onPress={sightings.loadMore} />}
      <Button icon="home-outline" label="Yes, found" onPress={confirm} />
    </Sheet>
  );
}
