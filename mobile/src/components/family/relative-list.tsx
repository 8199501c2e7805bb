import { FAMILY_LIMITS, type Family, type PetProfile } from '@pet-social/domain';
import { EmptyState, Notice } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import type { Read } from '@/data/reads/use-record';
import { addLinkAction } from './add-link-button';
import { HiddenRelativeRow, RelativeRow } from './relative-row';

interface RelativeListProps {
  pet: PetProfile;
  read: Read<Family>;
  header?: ReactNode;
}

/** The tree's pets as rows, nearest relatives first. */
export function RelativeList({ pet, read, header }: RelativeListProps): ReactElement {
  const family = read.data;
  const hidden = family?.hiddenRelatives.map((each) => ({ ...each, id: each.linkId })) ?? [];
  const items = [...(family?.pets.slice(1) ?? []), ...hidden];
  const onePage = { ...read, items, hasMore: false, moreError: undefined, loadMore() {} };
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
      renderItem={(relative) => {
        if ('linkId' in relative) return <HiddenRelativeRow pet={pet} {...relative} />;
        return family ? <RelativeRow pet={pet} family={family} relative={relative} /> : null;
      }}
      empty={
        <EmptyState
          icon="git-network-outline"
          title="No relatives yet"
          message={pet.ownerOnly ? `Link ${pet.name} to a parent, a sibling or offspring.` : undefined}
          action={pet.ownerOnly ? addLinkAction(pet.id) : undefined}
        />
      }
    />
  );
}
