import type { OwnerProfile } from '@pet-social/domain';
import { Pressable, Tag, Text, useLargeText } from '@pet-social/kit';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { NEW_MEMBER } from '@/components/owners/owner-words';

/** A longer bio is collapsed, so that the badges stay on the first screen. */
const COLLAPSED = { lines: 4, characters: 200 };
const LONG_NAME = 24;

function Bio({ text }: { text: string }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const long = text.length > COLLAPSED.characters || text.split('\n').length > COLLAPSED.lines;
  return (
    <View>
      <Text numberOfLines={long && !expanded ? COLLAPSED.lines : undefined}>{text}</Text>
      {long && (
        <Pressable
          role="button"
          aria-expanded={expanded}
          className="-mb-2.5 min-h-11 justify-center self-start active:opacity-70"
          onPress={() => setExpanded(!expanded)}
        >
          <Text variant="strong" tone="action">
            {expanded ? 'Show less' : 'Read more'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** All that an owner types about themselves. It is kept apart from what the community says of them. */
export function OwnerIdentity({ owner }: { owner: OwnerProfile }): ReactElement {
  const { displayName, handle, bio, isNew } = owner;
  const stacked = useLargeText();
  return (
    <View className="gap-3">
      <View className={stacked ? 'gap-2' : 'flex-row items-center gap-4'}>
        <OwnerAvatar owner={owner} size={72} />
        <View className={clsx(!stacked && 'flex-1')}>
          <Text
            variant={displayName.length > LONG_NAME ? 'subhead' : 'heading'}
            role="heading"
            aria-level={2}
            numberOfLines={4}
          >
            {displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text tone="soft" className="shrink">
              @{handle}
            </Text>
            {isNew && <Tag label={NEW_MEMBER} />}
          </View>
        </View>
      </View>
      {bio !== '' && <Bio text={bio} />}
    </View>
  );
}
