import { FAMILY_LIMITS, type Family, type PetProfile, type Relative } from '@pet-social/domain';
import { askToConfirm, EmptyState, IconButton, Notice } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { PetRow } from '@/components/pets/pet-row';
import { removeLink } from '@/data/family';
import { useMe } from '@/data/me';
import type { Read } from '@/data/reads/use-record';
import { directLinks, kinshipOf } from './kinship';

interface RelativeRowProps {
  pet: PetProfile;
  family: Family;
  relative: Relative;
}

function RelativeRow({ pet, family, relative }: RelativeRowProps): ReactElement {
  const myId = useMe().data?.id;
  const linkId = [pet.ownerId, relative.ownerId].some((id) => id === myId) && directLinks(family, relative)[0]?.id;

  async function remove(id: string): Promise<void> {
    const names = `${pet.name} and ${relative.name}`;
    const agreed = await askToConfirm({
      title: 'Remove this link?',
      message: `The link between ${names} goes from both of their trees.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) void removeLink.queue({ params: { id } }, { label: `Remove the link between ${names}` });
  }

  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-hairline bg-card">
      <View className="flex-1">
        <PetRow
          pet={relative}
          caption={`${kinshipOf(family, relative)} · @${relative.ownerHandle}`}
          trailing={linkId ? false : undefined}
          onPress={() => router.push(`/pet/${relative.id}`)}
        />
      </View>
      {linkId && (
        <IconButton
          icon="unlink-outline"
          tone="soft"
          label={`Remove the link to ${relative.name}`}
          className="mr-1"
          onPress={() => remove(linkId)}
        />
      )}
    </View>
  );
}

interface RelativeListProps {
  pet: PetProfile;
  read: Read<Family>;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The tree's pets as rows, nearest relatives first. */
export function RelativeList({ pet, read, header, onRefresh }: RelativeListProps): ReactElement {
  const family = read.data;
  const onePage = { ...read, items: family?.pets.slice(1) ?? [], hasMore: false, moreError: undefined, loadMore() {} };
  const cutShort = family?.truncated && (
    <Notice message={`This family is very large, so only its nearest ${FAMILY_LIMITS.petsInTree} pets are shown.`} />
  );
  return (
    <PagedList
      list={onePage}
      header={
        <>
          {header}
          {cutShort}
        </>
      }
      onRefresh={onRefresh}
      extraData={family}
      renderItem={(relative) => (family ? <RelativeRow pet={pet} family={family} relative={relative} /> : null)}
      empty={
        <EmptyState
          icon="git-network-outline"
          title="No relatives yet"
          message={pet.ownerOnly ? `Link ${pet.name} to a parent, a sibling or offspring.` : undefined}
          action={
            pet.ownerOnly ? { label: 'Add link', onPress: () => router.push(`/pet/${pet.id}/add-link`) } : undefined
          }
        />
      }
    />
  );
}
