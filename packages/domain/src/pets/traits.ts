import * as z from 'zod';

/** Stored pets hold these keys, so a key is never renamed or removed. */
// prettier-ignore
export const TRAIT_KEYS = [
  'adventurous', 'affectionate', 'alert', 'bold', 'bossy', 'calm', 'cautious', 'cheeky', 'clever', 'clumsy',
  'cuddly', 'curious', 'dramatic', 'easygoing', 'energetic', 'feisty', 'friendly', 'fussy', 'gentle', 'goofy',
  'graceful', 'greedy', 'grumpy', 'independent', 'lazy', 'loyal', 'mischievous', 'nocturnal', 'patient', 'playful',
  'protective', 'proud', 'quiet', 'sensitive', 'shy', 'sleepy', 'sociable', 'stubborn', 'tidy', 'vocal',
] as const;

export const traitKey = z.enum(TRAIT_KEYS, 'Pick traits from the list.');
export type TraitKey = z.infer<typeof traitKey>;

export function traitName(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}
