import type { ChecklistRow, CompletenessPart } from '@pet-social/domain';
import type { IconName } from '@pet-social/kit';
import { router } from 'expo-router';

/** Where each part is earned, under the pet's address. Every one of these screens returns to where it was opened. */
const STEPS = {
  basics: { icon: 'paw-outline', screen: 'edit?focus=name' },
  cover: { icon: 'camera-outline', screen: 'cover' },
  traits: { icon: 'sparkles-outline', screen: 'edit?focus=traits' },
  bio: { icon: 'create-outline', screen: 'edit?focus=bio' },
  habits: { icon: 'repeat-outline', screen: 'edit?focus=habits' },
  tricks: { icon: 'star-outline', screen: 'edit?focus=tricks' },
  achievements: { icon: 'trophy-outline', screen: 'achievement' },
  health: { icon: 'medkit-outline', screen: 'health-entry' },
} as const satisfies Record<CompletenessPart, { icon: IconName; screen: string }>;

export const stepIcon = (part: CompletenessPart): IconName => STEPS[part].icon;

export const stepLabel = ({ step, points }: ChecklistRow): string => `${step}, +${points}%`;

export function openStep(petId: string, part: CompletenessPart): void {
  router.push(`/pet/${petId}/${STEPS[part].screen}`);
}
