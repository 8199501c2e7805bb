import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryForm } from '@/components/health/entry-form';
import { OwnPet } from '@/components/pets/own-pet';
import { PartToEdit } from '@/components/pets/part-to-edit';
import { useHealthEntries } from '@/data/health';

export default function HealthEntryScreen(): ReactElement {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  const list = useHealthEntries(id);
  return (
    <OwnPet title="Health entry">
      {(pet) => (
        <PartToEdit list={list} id={entryId}>
          {(saved) => <EntryForm pet={pet} saved={saved} />}
        </PartToEdit>
      )}
    </OwnPet>
  );
}
