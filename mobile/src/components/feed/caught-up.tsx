import { IconDisc, Text, useLargeText } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Freshness } from '@/data/feed';
import { NEWS_DAYS } from '@/data/novelty';

const SEEN = 'You’ve seen all that has loaded';

// Each takes two lines, so the cards below stay still as one follows another.
const WORDS = {
  current: {
    icon: 'checkmark',
    tone: 'good',
    title: 'You’re all caught up',
    note: `Nothing else is new in the last ${NEWS_DAYS} days`,
  },
  checking: { icon: 'sync', tone: 'soft', title: 'Looking for updates', note: SEEN },
  behind: { icon: 'arrow-up', tone: 'action', title: 'There are new updates', note: SEEN },
  unknown: { icon: 'cloud-offline-outline', tone: 'soft', title: 'Can’t check for updates', note: SEEN },
} as const satisfies Record<Freshness, object>;

/** The line between what is new and what was seen. It says "caught up" only when the server has just agreed. */
export function CaughtUp({ freshness }: { freshness: Freshness }): ReactElement {
  const { icon, tone, title, note } = WORDS[freshness];
  const largeText = useLargeText();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      {!largeText && <IconDisc name={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="note">{note}</Text>
      </View>
    </View>
  );
}
