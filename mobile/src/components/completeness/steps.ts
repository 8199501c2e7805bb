import type { ChecklistRow, CompletenessPart } from '@pet-social/domain';
import type { IconName } from '@pet-social/kit';
import { router } from 'expo-router';
import { LATEST } from '@/components/pets/part-to-edit';

/** `editor` is where a part that is filled in can be changed, under the pet's address. */
const STEPS = {
  basics: { icon: 'paw-outline', editor: 'edit?focus=name' },
  cover: { icon: 'camera-outline', editor: 'cover' },
  traits: { icon: 'sparkles-outline', editor: 'edit?focus=traits' },
  bio: { icon: 'create-outline', editor: 'edit?focus=bio' },
  habits: { icon: 'repeat-outline', editor: 'edit?focus=habits' },
  tricks: { icon: 'star-outline', editor: 'edit?focus=tricks' },
  achievements: { icon: 'trophy-outline', editor: `achievement?achievementId=${LATEST}` },
  health: { icon: 'medkit-outline', editor: `health-entry?entryId=${LATEST}` },
} as const satisfies Record<CompletenessPart, { icon: IconName; editor: string }>;

export const stepIcon = (part: CompletenessPart): IconName => STEPS[part].icon;

export const stepLabel = ({ step, points }: ChecklistRow): string => `${step}, +${points}%`;

/** A missing part starts the guided run there, and an earned one opens what earned it. */
export function openStep(petId: string, { part, earned }: ChecklistRow): void {
  router.push(earned ? `/pet/${petId}/${STEPS[part].editor}` : `/pet/${petId}/guide?part=${part}`);
}
