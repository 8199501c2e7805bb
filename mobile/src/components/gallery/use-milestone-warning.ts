import { isolate, type Media, type PetProfile } from '@pet-social/domain';
import { useAchievements } from '@/data/achievements';

/** What deleting this photo would do to the pet's milestones, if anything. */
export function useMilestoneWarning(pet: PetProfile, media: Media): string | undefined {
  const total = media.kind === 'photo' ? (pet.ownerOnly?.achievementCount ?? 0) : 0;
  const { items } = useAchievements(pet.id, { enabled: total > 0 });
  const [first, ...others] = items.filter(({ mediaId }) => mediaId === media.id);
  if (others.length > 0) return `${others.length + 1} milestones use it, and will be left without a photo.`;
  if (first) return `The milestone “${isolate(first.title)}” uses it, and will be left without a photo.`;
  // Offline, or in a long list, the device may not have them all.
  return items.length < total ? 'Any milestone that uses it will be left without a photo.' : undefined;
}
