import { api, type PetProfile } from '@pet-social/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Member } from '../../server/src/client/client';
import { makePhoto, uploadPhoto } from '../../server/src/testing/media';

export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });

/** The button on a pet's profile that opens the guided run. */
export const nextStep = (page: Page): Locator => button(page, /, \+\d+%$/);

/** Saves a form, and waits for it to close. */
export async function save(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function expectPercent(page: Page, percent: number): Promise<void> {
  const bar = page.getByRole('progressbar', { name: 'Profile completeness' });
  await expect(bar).toHaveAttribute('aria-valuenow', String(percent));
}

/** Where the picker's choices are shown. `meanwhile` runs while the library is open. */
export async function pickPhoto(page: Page, meanwhile?: () => Promise<void>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await chooser;
  await meanwhile?.();
  await (await chooser).setFiles({ name: 'pet.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
}

export async function completePet(owner: Member): Promise<PetProfile> {
  const words = { bio: 'Runs all night and gets nowhere.', habits: ['Digs'], tricks: ['Rolls up'] };
  const { id } = await owner.addPet({ ...words, traits: ['shy', 'curious', 'nocturnal'] });
  const params = { id };
  await uploadPhoto(owner, id);
  await owner.call(api.createAchievement, { params, body: { title: 'First bath', date: '2024-05-01' } });
  await owner.call(api.createHealthEntry, {
    params,
    body: { type: 'vet_visit', title: 'Check-up', date: '2024-05-01' },
  });
  return owner.call(api.getPet, { params });
}

export async function addPetInApp(page: Page, name: string, species: string): Promise<void> {
  await button(page, 'Add').click();
  await button(page, /New pet/).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Species').fill(species);
  await save(page);
}

/** From the pet's profile, and back to it. */
export async function editBioInApp(page: Page, bio: string): Promise<void> {
  await button(page, 'Edit').click();
  await field(page, 'Bio').fill(bio);
  await save(page);
}
