import { isolate, type Achievement } from '@pet-social/domain';
import { Button, Card, EmptyState, IconButton, IconDisc, Text, useLargeText } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { SlotPhoto } from '@/components/media/slot-photo';
import type { SectionProps } from '@/components/pets/section-props';
import { useAchievements } from '@/data/achievements';
import { useSlotUpload } from '@/data/uploads';
import { formatDay } from '@/lib/format-date';
import { Suggestions } from './suggestions';

function openEditor(id: string, params: { achievementId?: string; title?: string } = {}): void {
  router.push({ pathname: '/pet/[id]/achievement', params: { id, ...params } });
}

function MilestoneCard({ milestone, editable }: { milestone: Achievement; editable: boolean }): ReactElement {
  const { id, petId, title, date, media } = milestone;
  const upload = useSlotUpload(id, 'mediaId');
  const largeText = useLargeText();
  return (
    <Card className="flex-row flex-wrap items-center">
      {upload || media ? (
        <View className={largeText ? 'w-full' : 'w-28'}>
          <SlotPhoto petId={petId} label={`Photo of ${title}`} stored={media} upload={upload} />
        </View>
      ) : (
        !largeText && <IconDisc name="trophy-outline" />
      )}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="note">{formatDay(date)}</Text>
      </View>
      {editable && (
        <IconButton
          icon="create-outline"
          tone="soft"
          label={`Edit ${title}`}
          className="-mr-2"
          onPress={() => openEditor(petId, { achievementId: id })}
        />
      )}
    </Card>
  );
}

export function MilestonesSection({ pet, header }: SectionProps): ReactElement {
  const list = useAchievements(pet.id);
  const isOwner = pet.ownerOnly !== null;
  return (
    <PagedList
      list={list}
      header={
        <>
          {header}
          {isOwner && (
            <>
              <Button variant="outlined" icon="add" label="Add a milestone" onPress={() => openEditor(pet.id)} />
              <Suggestions pet={pet} max={4} onChoose={(title) => openEditor(pet.id, { title })} />
            </>
          )}
        </>
      }
      renderItem={(milestone) => <MilestoneCard milestone={milestone} editable={isOwner} />}
      empty={
        <EmptyState
          icon="trophy-outline"
          title="No milestones yet"
          message={
            isOwner && !pet.diedOn
              ? 'Pick a suggestion, or add your own.'
              : `${isolate(pet.name)}’s big days show here.`
          }
        />
      }
    />
  );
}
