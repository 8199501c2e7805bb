import type { LinkRequest } from '@pet-social/domain';
import { askToConfirm, Button, Card, MenuGroup, showToast, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShortList } from '@/components/common/short-list';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PetRow } from '@/components/pets/pet-row';
import { acceptLink, declineLink, removeLink, useLinkRequests } from '@/data/family';
import { useMe } from '@/data/me';
import { showOutcome } from '@/data/queue/show-outcome';
import { ApiError } from '@/lib/api-error';

function claimOf({ fromPet, toPet, relation }: LinkRequest): string {
  return `${fromPet.name} is ${relation === 'parent_of' ? 'a parent' : 'a sibling'} of ${toPet.name}`;
}

/** The card leaves at once, so a refusal, such as a third parent, comes as a toast. */
async function accept(request: LinkRequest): Promise<void> {
  try {
    await showOutcome(acceptLink.submit({ params: { id: request.id } }), { saved: `Linked: ${claimOf(request)}.` });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    showToast(error.message, { tone: 'alarm' });
  }
}

function Received({ request }: { request: LinkRequest }): ReactElement {
  const { id, fromPet, toPet, requester } = request;
  const theirPet = fromPet.ownerId === requester.id ? fromPet : toPet;
  const decline = (): void => void declineLink.queue({ params: { id } });
  return (
    <Card>
      <OwnerChip owner={requester} />
      <Text>Says that {claimOf(request)}.</Text>
      <MenuGroup>
        <PetRow pet={theirPet} onPress={() => router.push(`/pet/${theirPet.id}`)} />
      </MenuGroup>
      <View className="flex-row gap-3">
        <Button variant="outlined" compact label="Decline" className="flex-1" onPress={decline} />
        <Button compact label="Accept" className="flex-1" onPress={() => accept(request)} />
      </View>
    </Card>
  );
}

/** The other owner may have accepted meanwhile, and a link is removed only after a question. */
async function withdraw(request: LinkRequest): Promise<void> {
  const params = { id: request.id };
  try {
    await removeLink.submit({ params, query: { only: 'pending' } }, { label: 'Withdraw a family request' });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'already_answered') return showToast(error.message, { tone: 'alarm' });
    const agreed = await askToConfirm({
      title: 'This request was already accepted',
      message: `Both trees now show that ${claimOf(request)}. Remove the link anyway?`,
      confirmLabel: 'Remove the link',
      destructive: true,
    });
    if (agreed) void removeLink.queue({ params, query: {} });
  }
}

function Sent({ request }: { request: LinkRequest }): ReactElement {
  const { fromPet, toPet, requestedBy } = request;
  const asked = fromPet.ownerId === requestedBy ? toPet : fromPet;
  return (
    <Card className="flex-row flex-wrap items-center justify-end">
      <View className="max-w-full grow">
        <Text>{claimOf(request)}</Text>
        <Text variant="note">Waiting for @{asked.ownerHandle}</Text>
      </View>
      <Button variant="plain" compact label="Withdraw" onPress={() => withdraw(request)} />
    </Card>
  );
}

/** The member's pending requests, or those of one pet. Draws nothing if there are none. */
export function LinkRequests({ petId }: { petId?: string }): ReactElement | null {
  const me = useMe().data;
  const requests = useLinkRequests();
  const items = requests.items.filter(({ fromPetId, toPetId }) => !petId || [fromPetId, toPetId].includes(petId));
  const { shown, moreButton } = useShortList({ ...requests, items }, 'More requests');
  if (!me || shown.length === 0) return null;
  return (
    <View className="gap-3">
      <Text variant="subhead" role="heading" aria-level={2}>
        Family link requests
      </Text>
      {shown.map((request) => {
        const RequestCard = request.requestedBy === me.id ? Sent : Received;
        return <RequestCard key={request.id} request={request} />;
      })}
      {moreButton}
    </View>
  );
}
