import { Screen, ScreenFrame, Segments, Skeleton } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReadState } from '@/components/common/read-state';
import { AddLinkButton } from '@/components/family/add-link-button';
import { hasRelatives, withHiddenRelatives } from '@/components/family/hidden-relatives';
import { RelativeList } from '@/components/family/relative-list';
import { useFamily } from '@/data/family';
import { usePet } from '@/data/pets';

// Its layout, gesture and drawing libraries stay out of the web build's first load.
const FamilyTree = lazy(() => import('@/components/family/family-tree'));

const VIEWS = [
  { value: 'tree', label: 'Tree' },
  { value: 'list', label: 'List' },
] as const;

const TREE_SKELETON = (
  <View className="px-gutter">
    <Skeleton className="h-96" />
  </View>
);

export default function FamilyTreeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const petRead = usePet(id);
  const familyRead = useFamily(id);
  const [view, setView] = useState<'tree' | 'list'>('tree');
  const [pet, family] = [petRead.data, familyRead.data];
  if (!pet || !family) {
    return (
      <Screen back title="Family tree">
        <ReadState read={pet ? familyRead : petRead} />
      </Screen>
    );
  }

  const hasTree = hasRelatives(family);
  return (
    <ScreenFrame
      back
      title={`${pet.name}’s family`}
      actions={hasTree && <AddLinkButton pet={pet} iconOnly />}
      header={hasTree && <Segments label="View" options={VIEWS} value={view} onChange={setView} />}
    >
      {hasTree && view === 'tree' ? (
        <Suspense fallback={TREE_SKELETON}>
          <FamilyTree family={withHiddenRelatives(family)} />
        </Suspense>
      ) : (
        <RelativeList pet={pet} read={familyRead} />
      )}
    </ScreenFrame>
  );
}
