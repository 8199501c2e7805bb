import { badgesAt, type ListedVouch, type OwnerProfile, type Thanks } from '@pet-social/domain';
import { handleOf } from './owners';
import { defineEdit } from './queue/define-edit';
import { usePaged, type PagedRead } from './reads/use-paged';
import type { Draft } from './records/draft';
import type { Held } from './records/kinds';

/** `params` may hold a handle, so the owner's id is given too. */
export function useVouches(params: { id: string }, ownerId: string | undefined): PagedRead<ListedVouch> {
  const includes = (vouch: Held<'vouch'>): true | undefined => vouch.ownerId === ownerId || undefined;
  return usePaged('listVouches', { params }, { membership: { kind: 'vouch', includes } });
}

export function useThanks(helperId: string): PagedRead<Thanks> {
  return usePaged('listThanks', { params: { id: helperId } });
}

type YourVouch = OwnerProfile['yourVouch'];

const yourRows = (draft: Draft, ownerId: string): Held<'vouch'>[] =>
  draft.all('vouch').filter((vouch) => vouch.ownerId === ownerId && vouch.voucherId === draft.me?.id);

function changeYourVouch(draft: Draft, ownerId: string, yourVouch: YourVouch): void {
  draft.update('owner', ownerId, (owner) => {
    if (owner.yourVouch === undefined) return {};
    const gained = Number(yourVouch !== null) - Number(owner.yourVouch !== null);
    const vouchCount = (owner.vouchCount ?? 0) + gained;
    const establishedVouchCount = (owner.establishedVouchCount ?? 0) + (draft.me?.isEstablished ? gained : 0);
    const badges = badgesAt(vouchCount, establishedVouchCount, owner.badges?.includes('helper') ?? false);
    return { yourVouch, vouchCount, establishedVouchCount, ...badges };
  });
}

export const giveVouch = defineEdit('giveVouch', {
  label: ({ params }, records) => `Vouch for @${handleOf(records, params.id)}`,
  apply(draft, { params: { id: ownerId }, body }, madeAt) {
    const voucherId = draft.me?.id ?? '';
    const yourVouch = {
      howKnown: null,
      note: null,
      createdAt: madeAt,
      ...draft.get('owner', ownerId)?.yourVouch,
      ...body,
    };
    changeYourVouch(draft, ownerId, yourVouch);
    // The server gives a vouch its id, so until the list is read again this row has one of its own.
    const id = yourRows(draft, ownerId).at(-1)?.id ?? `${ownerId}/${voucherId}`;
    const byNewAccount = draft.me?.isNew;
    draft.add('vouch', {
      id,
      ownerId,
      voucherId,
      voucher: { id: voucherId },
      noteHidden: false,
      known: false,
      byNewAccount,
    });
    draft.update('vouch', id, yourVouch);
  },
});

export const withdrawVouch = defineEdit('withdrawVouch', {
  label: ({ params }, records) => `Withdraw your vouch for @${handleOf(records, params.id)}`,
  apply(draft, { params }) {
    changeYourVouch(draft, params.id, null);
    for (const { id } of yourRows(draft, params.id)) draft.remove('vouch', id);
  },
});

export const hideReference = defineEdit('hideReference', {
  label: () => 'Hide the words of a vouch',
  apply: (draft, { params }) => draft.update('vouch', params.id, { noteHidden: true }),
});

export const showReference = defineEdit('showReference', {
  label: () => 'Show the words of a vouch',
  apply: (draft, { params }) => draft.update('vouch', params.id, { noteHidden: false }),
});
