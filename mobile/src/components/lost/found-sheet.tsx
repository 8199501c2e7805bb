import { MAX_THANKED_HELPERS, type Sighting } from '@pet-social/domain';
import { Button, Chip, ChipRow, Notice, Sheet, Skeleton, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerLine } from '@/components/owners/owner-line';
import { markFound, useSightings } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { offerToDismiss } from './sighting-questions';

interface HelperRowProps {
  reporter: Sighting['reporter'];
  sightings: Sighting[];
  thanked: boolean;
  onToggle: () => void;
}

function HelperRow({ reporter, sightings, thanked, onToggle }: HelperRowProps): ReactElement {
  return (
    <View className="gap-2 rounded-inset border border-hairline p-3">
      <View className="flex-row">
        <OwnerLine owner={reporter} />
      </View>
      <ChipRow>
        <Chip
          icon="heart-outline"
          label="Thank"
          aria-label={`Thank @${reporter.handle}`}
          selected={thanked}
          onPress={onToggle}
        />
      </ChipRow>
      {sightings.map((sighting) => (
        <View key={sighting.id} className="flex-row flex-wrap items-center gap-2 border-t border-hairline pt-2">
          <Text tone="soft" numberOfLines={2} className="min-w-32 flex-1">
            {sighting.note || 'A pin with no note'}
          </Text>
          <Chip
            icon="close"
            label="Dismiss as false"
            aria-label={`Dismiss as false: @${reporter.handle}’s sighting`}
            onPress={() => offerToDismiss(sighting, true)}
          />
        </View>
      ))}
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
  const reporters = new Map(sightings.items.map(({ reporter }) => [reporter.id, reporter]));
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
    <Sheet
      open
      title={`Is ${petName} back?`}
      onClose={onClose}
      footer={<Button icon="home-outline" label="Yes, found" onPress={confirm} />}
    >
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
      {[...reporters].map(([id, reporter]) => (
        <HelperRow
          key={id}
          reporter={reporter}
          sightings={sightings.items.filter(({ reporterId }) => reporterId === id)}
          thanked={chosen.includes(id)}
          onToggle={() => toggle(id)}
        />
      ))}
      {sightings.hasMore && <Button variant="plain" label="More sightings" onPress={sightings.loadMore} />}
    </Sheet>
  );
}
