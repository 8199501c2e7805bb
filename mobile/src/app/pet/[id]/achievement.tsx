import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MilestoneForm } from '@/components/milestones/milestone-form';
import { OwnPet } from '@/components/pets/own-pet';
import { PartToEdit } from '@/components/pets/part-to-edit';
import { useAchievements } from '@/data/achievements';

export default function MilestoneScreen(): ReactElement {
  const { id, achievementId, title } = useLocalSearchParams<{ id: string; achievementId?: string; title?: string }>();
  const list = useAchievements(id);
  return (
    <OwnPet title="Milestone">
      {(pet) => (
        <PartToEdit list={list} id={achievementId}>
          {(saved) => <MilestoneForm pet={pet} saved={saved} suggestedTitle={title} />}
        </PartToEdit>
      )}
    </OwnPet>
  );
}
