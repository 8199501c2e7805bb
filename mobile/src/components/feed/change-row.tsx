import {
  changePath,
  changeSentence,
  counted,
  namelessSentence,
  type Change,
  type PetMention,
} from '@pet-social/domain';
import { Icon, IconDisc, Pressable, Text, useLargeText } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { changeDetail, changeLook } from './card-contents';

export function openChange(petId: string, change: Change): void {
  router.push(changePath(petId, change) as Href);
}

interface ChangeRowProps {
  pet: Pick<PetMention, 'id' | 'name'>;
  change: Change;
  /** The one thing that a card leads with. */
  isLead?: boolean;
  /** Called as well as opening the change. */
  onOpen?: () => void;
}

/** One change in a sentence. A tap opens the photo, trick or report that it is about. */
export function ChangeRow({ pet, change, isLead, onOpen }: ChangeRowProps): ReactElement {
  const sentence = changeSentence(pet, change);
  const detail = changeDetail(change, sentence);
  const { icon, tone } = changeLook(change);
  const largeText = useLargeText();
  return (
    <Pressable
      role="link"
      aria-label={detail ? `${sentence}. ${detail}` : sentence}
      onPress={() => {
        onOpen?.();
        openChange(pet.id, change);
      }}
      className={clsx('min-h-11 flex-row items-center gap-3 px-4 active:bg-pressed', isLead ? 'py-3' : 'py-2')}
    >
      {!largeText && (
        <View className="w-11 items-center">
          {isLead ? <IconDisc name={icon} tone={tone} size={40} /> : <Icon name={icon} tone={tone} />}
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant={isLead ? 'subhead' : 'prose'} tone={tone === 'alarm' ? tone : 'bright'}>
          {isLead ? sentence : namelessSentence(change)}
        </Text>
        {detail !== undefined && (
          <Text variant={isLead ? 'prose' : 'note'} tone="soft" numberOfLines={largeText ? 6 : 3}>
            {detail}
          </Text>
        )}
      </View>
      {!largeText && <Icon name="chevron-forward" size={16} tone="quiet" />}
    </Pressable>
  );
}

interface MoreChangesButtonProps {
  count: number;
  expanded: boolean;
  onPress: () => void;
  className?: string;
}

/** Opens and closes the changes that a card or a notification does not lead with. */
export function MoreChangesButton({ count, expanded, onPress, className }: MoreChangesButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1 rounded-control px-3 active:bg-pressed',
        className,
      )}
    >
      <Text variant="note" tone="action" className="shrink font-semibold">
        {counted(count, 'more update')}
      </Text>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} tone="action" />
    </Pressable>
  );
}
