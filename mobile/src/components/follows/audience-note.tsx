import { CHANGE_WINDOW_HOURS, counted, type PetSummary } from '@pet-social/domain';
import { Icon, PINNED_TEXT_SCALE, Text, useIsCramped } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface AudienceNoteProps {
  pet: Pick<PetSummary, 'name' | 'followerCount'>;
  /** The save is private, or only removes something. */
  silent?: boolean;
}

function wording({ pet, silent }: AudienceNoteProps): string {
  if (silent) return 'Followers won’t be told about this.';
  if (pet.followerCount === 0) return `No followers yet. Anyone who follows ${pet.name} later will see this on Home.`;
  return `${counted(pet.followerCount, 'follower')} will see this, with at most one alert every ${CHANGE_WINDOW_HOURS} hours.`;
}

/** Tells an owner whether followers will see a save. It goes just above an editor's Save button. */
export function AudienceNote(props: AudienceNoteProps): ReactElement | null {
  if (useIsCramped()) return null;
  return (
    <View role="status" className="flex-row items-center gap-2">
      <Icon name={props.silent ? 'notifications-off-outline' : 'people-outline'} size={16} tone="quiet" />
      <Text variant="note" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1">
        {wording(props)}
      </Text>
    </View>
  );
}
