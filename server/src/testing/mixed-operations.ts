// Every kind of write that can meet another, with how often it is chosen.
import { api, type AbuseSubject, type Endpoint } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Member } from '../client/client';
import { fileForm } from '../client/uploads';
import { updateEstablished } from '../trust/established';
import { hideMember } from '../trust/hiding';
import { HOME, type BusyCommunity, type RecordKind } from './busy-community';

/** Chooses by the test's seed. */
export type Choose = <Item>(items: readonly Item[]) => Item;
type Operation = (community: BusyCommunity, pick: Choose) => Promise<unknown>;

interface Request {
  /** What the id in its path names. */
  on?: RecordKind | 'member' | 'card';
  /** The record's own member, unless this is set. */
  byAnyone?: boolean;
  body?(community: BusyCommunity, pick: Choose): unknown;
  /** The kind of record that its response is. */
  makes?: RecordKind;
}

async function followedCard({ server }: BusyCommunity, member: Member, pick: Choose): Promise<string> {
  const cards = await server.services.db.all<{ id: string }>(sql`
    select c.id from follows f join feed_cards c using (pet_id) where f.owner_id = ${member.id}
    order by c.opened_at desc limit 3`);
  return pick(cards)?.id ?? randomUUID();
}

async function callerAndId(
  community: BusyCommunity,
  { on, byAnyone }: Request,
  pick: Choose,
): Promise<[Member, string?]> {
  const anyone = pick(community.members);
  if (!on) return [anyone];
  if (on === 'member') return [anyone, pick(community.members).id];
  if (on === 'card') return [anyone, await followedCard(community, anyone, pick)];
  const { id, member } = pick(community.recent(on));
  return [byAnyone ? anyone : member, id];
}

function request(endpoint: Endpoint, shape: Request = {}): Operation {
  return async (community, pick) => {
    const [caller, id] = await callerAndId(community, shape, pick);
    const response = await community.send(caller, endpoint, id, shape.body?.(community, pick));
    if (shape.makes) community.remember(shape.makes, caller, response);
  };
}

const askForLink: Operation = async (community, pick) => {
  const [own, relative] = [pick(community.recent('pet')), pick(community.recent('pet'))];
  const body = { petId: relative.id, relation: pick(['parent', 'offspring', 'sibling']) };
  community.remember('link', relative.member, await community.send(own.member, api.addLink, own.id, body));
};

const vouch: Operation = async (community, pick) => {
  const [voucher, owner] = [pick(community.members), pick(community.members)];
  const body = { howKnown: pick(['met', 'online', null]), note: 'Fed our cat' };
  await community.send(voucher, api.giveVouch, owner.id, body);
  const given = sql`select id from vouches where voucher_id = ${voucher.id} and owner_id = ${owner.id}`;
  community.remember('vouch', owner, await community.server.services.db.first(given));
};

const reportAbuse: Operation = async (community, pick) => {
  const subject = pick<AbuseSubject>(['owner', 'pet', 'media', 'sighting', 'vouch']);
  const subjectId = pick<{ id: string }>(subject === 'owner' ? community.members : community.recent(subject)).id;
  const report = await community.send(pick(community.members), api.reportAbuse, '', {
    subject,
    subjectId,
    reason: 'scam',
  });
  community.remember('abuseReport', community.moderator, report);
};

const suspend: Operation = ({ server, members }, pick) => hideMember(server.services, pick(members).id, 'suspension');
const liftSuspension: Operation = (community, pick) => community.liftSuspension(pick(community.members));
const deleteAccount: Operation = (community, pick) => community.deleteAccount(pick(community.members));
const establishMembers: Operation = ({ server }) => updateEstablished(server.services.db, server.services.clock());

const newPet = (): object => ({ name: 'Fig', speciesName: 'Cat' });
const photo = (community: BusyCommunity): FormData => fileForm(community.photo);

// prettier-ignore
export const OPERATIONS: [weight: number, Operation][] = [
  [6, request(api.createPet, { body: newPet, makes: 'pet' })],
  [1, request(api.addLittermate, { on: 'pet', body: () => ({ name: 'Pip' }), makes: 'pet' })],
  [8, request(api.updatePet, { on: 'pet', body: (_, pick) => ({ tricks: [pick(['Sit', 'Beg', 'Spin'])] }) })],
  [2, request(api.createAchievement, { on: 'pet', body: () => ({ title: 'First bath', date: '2024-05-17' }) })],
  [2, request(api.deletePet, { on: 'pet' })],
  [2, request(api.uploadMedia, { on: 'pet', body: photo, makes: 'media' })],
  [1, request(api.deleteMedia, { on: 'media' })],
  [1, request(api.setAvatar, { body: photo })],

  [12, request(api.followPet, { on: 'pet', byAnyone: true, body: (_, pick) => ({ muted: pick([false, false, true]) }) })],
  [3, request(api.followAllPets, { on: 'member' })],
  [4, request(api.unfollowPet, { on: 'pet', byAnyone: true })],
  [2, request(api.mutePet, { on: 'pet', byAnyone: true, body: (_, pick) => ({ muted: pick([true, false]) }) })],
  [8, request(api.giveHeart, { on: 'card' })],
  [3, request(api.removeHeart, { on: 'card' })],
  [10, request(api.markNotificationsRead)],
  [2, request(api.updateMe, { body: (_, pick) => ({ notificationSwitches: { pet_updated: pick([true, false]) } }) })],
  [1, request(api.updateMe, { body: () => ({ handle: `h${randomUUID().slice(-12)}` }) })],

  [4, askForLink],
  [2, request(api.acceptLink, { on: 'link' })],
  [1, request(api.declineLink, { on: 'link' })],
  [1, request(api.removeLink, { on: 'link' })],

  [4, request(api.markLost, { on: 'pet', body: () => ({ ...HOME, lastSeenAt: '2024-05-17T10:00:00Z' }), makes: 'report' })],
  [10, request(api.reportSighting, { on: 'report', byAnyone: true, body: () => HOME, makes: 'sighting' })],
  [2, request(api.removeSighting, { on: 'sighting' })],
  [3, request(api.markFound, { on: 'report', body: ({ members }) => ({ helperIds: members.map(({ id }) => id) }) })],

  [10, vouch],
  [3, request(api.withdrawVouch, { on: 'member' })],
  [1, request(api.hideReference, { on: 'vouch' })],
  [1, request(api.showReference, { on: 'vouch' })],
  [2, request(api.blockOwner, { on: 'member' })],
  [8, request(api.unblockOwner, { on: 'member' })],

  [4, reportAbuse],
  [3, request(api.resolveReport, { on: 'abuseReport', body: (_, pick) => ({ action: pick(['dismiss', 'remove', 'suspend']) }) })],
  [1, suspend],
  [12, liftSuspension],
  [1, deleteAccount],
  [1, establishMembers],
];
