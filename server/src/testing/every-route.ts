import { api, type Endpoint } from '@pet-social/domain';
import { signUpMember, TEST_PASSWORD } from './members';
import type { Member, TestInput } from '../client/client';
import { fileForm, uploadFile } from '../client/uploads';
import { makePhoto } from './media';

export type EndpointName = keyof typeof api;
export const ENDPOINTS = Object.entries(api) as [EndpointName, Endpoint][];

/** What only `World.owner` may ever receive, each value easy to spot in a response. */
export const PRIVATE = {
  home: { homeLat: 48.137154, homeLng: 11.576124 },
  location: { lat: 48.141592, lng: 11.565358 },
  pushToken: 'private-push-token',
  healthTitle: 'A private diagnosis',
};

const PIN = { lat: 48.15, lng: 11.58 };
const DAY = '2024-05-17';

/** An owner with one of every kind of record, and a friend who follows, vouches, saw the lost pet and asked for a link. */
export interface World {
  owner: Member;
  friend: Member;
  /** The owner's record for the `:id` of each first path segment. For `owners` it is the friend. */
  ids: Record<string, string>;
  /** Another pet of the owner's, which is not lost. */
  sparePetId: string;
  photo: Buffer;
  /** The query of the gallery photo's address, signed for the owner. */
  mediaPass: Record<string, string>;
}

export async function populate(url: string): Promise<World> {
  const [owner, friend, photo] = await Promise.all([
    signUpMember(url, PRIVATE.home),
    signUpMember(url, { homeLat: PIN.lat, homeLng: PIN.lng }),
    makePhoto(),
  ]);
  await owner.call(api.updateMe, { body: { pushToken: PRIVATE.pushToken } });
  await owner.call(api.shareLocation, { body: PRIVATE.location });
  const [pet, spare, friendsPet] = [await owner.addPet(), await owner.addPet({ name: 'Moss' }), await friend.addPet()];
  const params = { id: pet.id };

  await friend.call(api.followPet, { params });
  await friend.call(api.giveVouch, { params: { id: owner.id }, body: { note: 'Fed our cat' } });
  const { items: vouches } = await friend.call(api.listVouches, { params: { id: owner.id } });
  await owner.call(api.followPet, { params: { id: friendsPet.id } });
  const media = await uploadFile(owner, pet.id, photo);
  const before = await uploadFile(owner, pet.id, photo, { purpose: 'health' });
  const achievement = await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: DAY } });
  const entry = await owner.call(api.createHealthEntry, {
    params,
    body: { type: 'vet_visit', date: DAY, title: PRIVATE.healthTitle, beforeMediaId: before.id },
  });
  const link = await friend.call(api.addLink, {
    params: { id: friendsPet.id },
    body: { petId: pet.id, relation: 'sibling' },
  });
  const report = await owner.call(api.markLost, { params, body: lostReport() });
  const sighting = await friend.call(api.reportSighting, {
    params: { id: report.id },
    body: { ...PIN, note: 'By the bins' },
  });
  const abuseReport = await friend.call(api.reportAbuse, {
    body: { subject: 'media', subjectId: media.id, reason: 'unsuitable' },
  });

  const card = (await friend.call(api.listFeed)).items[0]?.id ?? '';
  await friend.call(api.giveHeart, { params: { id: card } });

  const ids = {
    feed: card,
    pets: pet.id,
    media: media.id,
    achievements: achievement.id,
    'health-entries': entry.id,
    'family-links': link.id,
    'lost-reports': report.id,
    sightings: sighting.id,
    vouches: vouches[0]?.id ?? '',
    moderation: abuseReport.id,
    owners: friend.id,
  };
  const mediaPass = Object.fromEntries(new URL(media.url, url).searchParams);
  return { owner, friend, ids, sparePetId: spare.id, photo, mediaPass };
}

function lostReport(): object {
  return {
    ...PIN,
    lastSeenAt: `${DAY}T10:00:00Z`,
    description: 'Slipped under the gate',
    contactNote: 'Ring the bell',
  };
}

/** What a request needs beyond the id in its path. */
function details({ owner, friend, sparePetId, photo, mediaPass }: World): Partial<Record<EndpointName, TestInput>> {
  return {
    signUp: { body: { email: `new.${owner.email}`, password: TEST_PASSWORD } },
    logIn: { body: { email: owner.email, password: TEST_PASSWORD } },
    sendMagicLink: { body: { email: owner.email } },
    previewMagicLink: { body: { token: 'never-sent' } },
    redeemMagicLink: { body: { token: 'never-sent' } },
    redeemConfirmationLink: { body: { token: 'never-sent' } },
    checkAccount: { body: { authUserId: sparePetId } },
    downloadExport: { query: { pass: 'never-signed' } },
    setPassword: { body: { password: `new ${TEST_PASSWORD}`, currentPassword: TEST_PASSWORD } },
    setUpMe: { body: { handle: owner.handle, displayName: 'Again' } },
    updateMe: { body: { bio: 'Keeps hedgehogs' } },
    shareLocation: { body: PRIVATE.location },
    checkHandle: { params: { handle: owner.handle } },
    setAvatar: { body: fileForm(photo) },
    createPet: { body: { name: 'Fern', speciesName: 'Cat' } },
    updatePet: { body: { bio: 'Rolls up at the first drop of rain' } },
    mutePet: { body: { muted: true } },
    addLittermate: { body: { name: 'Bracken' } },
    skipPart: { params: { id: sparePetId, part: 'tricks' } },
    unskipPart: { params: { id: sparePetId, part: 'tricks' } },
    uploadMedia: { body: fileForm(photo) },
    cancelUpload: { params: { id: sparePetId, mediaId: sparePetId } },
    updateMedia: { body: { caption: 'Asleep' } },
    getMediaFile: { query: mediaPass },
    getMediaThumbnail: { query: mediaPass },
    getMediaTile: { query: mediaPass },
    getMediaSmall: { query: mediaPass },
    createAchievement: { body: { title: 'First walk', date: DAY } },
    updateAchievement: { body: { title: 'Second bath' } },
    createHealthEntry: { body: { type: 'vaccination', date: DAY, title: 'Booster' } },
    updateHealthEntry: { body: { notes: 'All well' } },
    addLink: { body: { petId: sparePetId, relation: 'parent' } },
    markLost: { params: { id: sparePetId }, body: lostReport() },
    updateLostReport: { body: { description: 'Wears a red tag' } },
    reportSighting: { body: { ...PIN, note: 'In the park' } },
    resolveReport: { body: { action: 'remove' } },
    reportAbuse: { body: { subject: 'owner', subjectId: friend.id, reason: 'scam' } },
    search: { query: { q: 'qu', scope: 'name' } },
  };
}

/** Routes that nobody in a world may call, since only the operator can name a moderator. */
export const FOR_MODERATORS: EndpointName[] = ['listOpenReports', 'resolveReport'];

/** Routes that make sense only on somebody else's record, so that the friend is their rightful caller. */
export const CALLED_BY_FRIEND: EndpointName[] = [
  'followPet',
  'mutePet',
  'unfollowPet',
  'giveHeart',
  'removeHeart',
  'reportSighting',
];

/** A request that the endpoint accepts from its rightful caller in a fresh world, unless it needs a mailed token. */
export function validRequest(world: World, name: EndpointName): TestInput & { caller: Member } {
  const [, resource = ''] = api[name].path.split('/');
  const caller = CALLED_BY_FRIEND.includes(name) ? world.friend : world.owner;
  return { caller, params: { id: world.ids[resource] ?? '' }, ...details(world)[name] };
}
