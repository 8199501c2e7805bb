import type { Family, HiddenRelative, PetProfile, Relative } from '@pet-social/domain';
import { askToConfirm, IconButton, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PetRow } from '@/components/pets/pet-row';
import { removeLink } from '@/data/family';
import { useMe } from '@/data/me';
import { HIDDEN_NAME } from './hidden-relatives';
import { kinshipOf, removableLinks } from './kinship';

interface RemoveLinkButtonProps {
  linkId: string;
  /** What the relative is to the pet, such as "parent". */
  word: string;
  petName: string;
  relativeName: string;
}

function RemoveLinkButton({ linkId, word, petName, relativeName }: RemoveLinkButtonProps): ReactElement {
  async function remove(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Remove this ${word} link?`,
      message: `${petName} will no longer have ${relativeName} as ${word === 'offspring' ? word : `a ${word}`}. The link goes from both trees.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed)
      void removeLink.queue(
        { params: { id: linkId }, query: {} },
        { label: `Remove the link between ${petName} and ${relativeName}` },
      );
  }

  const label = `Remove the ${word} link to ${relativeName}`;
  return <IconButton icon="unlink-outline" tone="soft" label={label} className="mr-1" onPress={remove} />;
}

function RowFrame({ children, action }: { children: ReactNode; action: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="flex-1">{children}</View>
      {action}
    </View>
  );
}

const CARD = 'overflow-hidden rounded-card border border-hairline bg-card';

interface RelativeRowProps {
  pet: PetProfile;
  family: Family;
  relative: Relative;
}

export function RelativeRow({ pet, family, relative }: RelativeRowProps): ReactElement {
  const myId = useMe().data?.id;
  const mayRemove = [pet.ownerId, relative.ownerId].some((id) => id === myId);
  const [link, ...others] = mayRemove ? removableLinks(family, relative) : [];
  const names = { petName: pet.name, relativeName: relative.name };
  return (
    <View className={CARD}>
      <RowFrame action={link && <RemoveLinkButton {...link} {...names} />}>
        <PetRow
          pet={relative}
          caption={`${kinshipOf(family, relative)} · @${relative.ownerHandle}`}
          trailing={link ? false : undefined}
          onPress={() => router.push(`/pet/${relative.id}`)}
        />
      </RowFrame>
      {others.map((other) => (
        <RowFrame key={other.linkId} action={<RemoveLinkButton {...other} {...names} />}>
          <Text variant="note" tone="caution" className="px-4 py-3">
            Also linked as a {other.word}, which cannot be right.
          </Text>
        </RowFrame>
      ))}
    </View>
  );
}

export function HiddenRelativeRow({ pet, linkId, relation }: HiddenRelative & { pet: PetProfile }): ReactElement {
  return (
    <View className={CARD}>
      <RowFrame
        action={<RemoveLinkButton linkId={linkId} word={relation} petName={pet.name} relativeName="the hidden pet" />}
      >
        <View className="px-4 py-3">
          <Text variant="strong">{HIDDEN_NAME}</Text>
          <Text variant="note">
            Linked as {pet.name}’s {relation}. Its owner’s profile is not available to you.
          </Text>
        </View>
      </RowFrame>
    </View>
  );
}
