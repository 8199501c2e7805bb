// The rows that release 1.0.0 left on a phone with work waiting. Never change them. The ids are filled in per test.
export function rowsOf100(ids: Record<'account' | 'pet' | 'newPet' | 'entry' | 'photo' | 'healthPhoto', string>) {
  const pet = { id: ids.pet, name: 'Quill' };
  const edits = [
    {
      id: 'e1',
      name: 'createPet',
      input: { body: { id: ids.newPet, name: 'Moss', speciesName: 'Snail' } },
      context: { id: ids.newPet },
      label: 'Add Moss',
    },
    {
      id: 'e2',
      name: 'updatePet',
      input: { params: { id: ids.newPet }, body: { bio: 'Slow and sure.', tricks: ['Climbs'] } },
      context: { id: ids.newPet, name: 'Moss' },
      label: 'Edit Moss’s profile',
    },
    {
      id: 'e3',
      name: 'createHealthEntry',
      input: { params: { id: ids.pet }, body: { id: ids.entry, type: 'vet_visit', date: '2026-05-01', title: 'Paw' } },
      context: { pet, id: ids.entry, createdAt: '2026-05-01T10:00:00.000Z' },
      label: 'Add the health entry “Paw”',
    },
    {
      id: 'e4',
      name: 'updateMe',
      input: { body: { handle: 'taken' } },
      context: 'Edit your profile',
      label: 'Edit your profile',
      refusal: { message: 'That handle is taken.', errors: { handle: 'That handle is taken.' } },
    },
  ];
  const uploads = [
    {
      id: ids.photo,
      kind: 'photo',
      uri: ids.photo,
      petId: ids.pet,
      purpose: 'gallery',
      state: 'failed',
      reason: 'No link.',
    },
    {
      id: ids.healthPhoto,
      kind: 'photo',
      uri: ids.healthPhoto,
      petId: ids.pet,
      purpose: 'health',
      slot: { field: 'beforeMediaId', recordId: ids.entry, name: 'Paw' },
      state: 'pending',
    },
  ];
  return {
    [`${ids.account}/edits`]: JSON.stringify({ state: { edits }, version: 1 }),
    [`${ids.account}/uploads`]: JSON.stringify(uploads),
    [`${ids.account}/cache`]: JSON.stringify({ buster: '1', clientState: { mutations: [], queries: [] } }),
  };
}

/** Every kind of edit that it could queue. */
export const EDITS_OF_100 =
  `acceptLink addLink blockOwner celebratePet createAchievement createHealthEntry createPet declineLink
  deleteAchievement deleteHealthEntry deleteMedia deletePet followPet giveVouch
  markFound markNotificationsRead removeAvatar removeLink renewLostReport reportAbuse reportSighting
  unblockOwner unfollowPet updateAchievement updateHealthEntry updateLostReport updateMe updateMedia updatePet withdrawVouch`.split(
    /\s+/,
  );
