import { Button, MenuGroup, MenuRow, Sheet, Text } from '@pet-social/kit';
import { router, type Href } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useMyPets } from '@/data/pets';
import { ReadState } from '../common/read-state';
import { GalleryPicker } from '../gallery/gallery-picker';
import { PetAvatar } from '../pets/pet-avatar';

const PARTS = [
  { screen: 'gallery', icon: 'images-outline', label: 'Photo or video', caption: 'For a pet’s gallery' },
  { screen: 'achievement', icon: 'trophy-outline', label: 'Milestone', caption: 'A first, or something learned' },
  { screen: 'health-entry', icon: 'medkit-outline', label: 'Health entry', caption: 'A vet visit or a vaccination' },
  { screen: 'littermate', icon: 'git-network-outline', label: 'Littermate', caption: 'A pet’s brother or sister' },
] as const;

type Part = (typeof PARTS)[number];

export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  const pets = useMyPets();
  const [part, setPart] = useState<Part>();
  const [pickingFor, setPickingFor] = useState<string>();
  const hasAdded = useRef(false);

  function open(href: Href): void {
    onClose();
    router.push(href);
  }

  function addTo(petId: string, { screen }: Part): void {
    if (screen === 'gallery') setPickingFor(petId);
    else open(`/pet/${petId}/${screen}`);
  }

  function choose(chosen: Part): void {
    const [onlyPet, another] = pets.items;
    if (onlyPet && !another) addTo(onlyPet.id, chosen);
    else setPart(chosen);
  }

  const hasNoPets = pets.data?.items.length === 0;
  return (
    <Sheet open title={part ? `${part.label}: for which pet?` : 'Add'} onClose={onClose}>
      {part && !pets.data && <ReadState read={pets} />}
      {part && pets.items.length > 0 && (
        <MenuGroup>
          {pets.items.map((pet) => (
            <MenuRow
              key={pet.id}
              leading={<PetAvatar pet={pet} />}
              label={pet.name}
              caption={pet.speciesName}
              onPress={() => addTo(pet.id, part)}
            />
          ))}
        </MenuGroup>
      )}
      {part && pets.hasMore && <Button variant="plain" label="Show more pets" onPress={pets.loadMore} />}
      {(!part || hasNoPets) && (
        <MenuGroup>
          <MenuRow icon="paw-outline" label="New pet" caption="Any kind of animal" onPress={() => open('/pet/new')} />
          {!hasNoPets && PARTS.map((each) => <MenuRow key={each.screen} {...each} onPress={() => choose(each)} />)}
        </MenuGroup>
      )}
      {hasNoPets && (
        <Text variant="note">Once you have a pet, you can add its photos, milestones and health entries here.</Text>
      )}
      {pickingFor !== undefined && (
        <GalleryPicker
          petId={pickingFor}
          onAdded={() => (hasAdded.current = true)}
          onClose={() => (hasAdded.current ? open(`/pet/${pickingFor}?section=gallery`) : setPickingFor(undefined))}
        />
      )}
    </Sheet>
  );
}
