import type { TraitKey } from '../pets/traits';
import type { AnimalKind } from './species';

// prettier-ignore
const TRAITS: Record<AnimalKind, readonly TraitKey[]> = {
  dog: ['friendly', 'playful', 'loyal', 'energetic', 'goofy', 'gentle', 'greedy', 'clever', 'stubborn', 'cuddly', 'protective', 'shy'],
  cat: ['curious', 'cuddly', 'playful', 'independent', 'vocal', 'sleepy', 'bossy', 'shy', 'mischievous', 'affectionate', 'fussy', 'bold'],
  smallMammal: ['curious', 'shy', 'greedy', 'cuddly', 'nocturnal', 'energetic', 'gentle', 'tidy', 'feisty', 'sociable', 'sleepy', 'bold'],
  horse: ['gentle', 'calm', 'bold', 'sensitive', 'stubborn', 'cheeky', 'patient', 'graceful', 'greedy', 'proud', 'alert', 'clever'],
  farm: ['greedy', 'friendly', 'stubborn', 'curious', 'bossy', 'gentle', 'vocal', 'mischievous', 'sociable', 'easygoing', 'clever', 'lazy'],
  bird: ['vocal', 'clever', 'cheeky', 'sociable', 'curious', 'dramatic', 'affectionate', 'playful', 'bossy', 'alert', 'shy', 'feisty'],
  poultry: ['bossy', 'curious', 'greedy', 'vocal', 'friendly', 'proud', 'feisty', 'adventurous', 'gentle', 'dramatic', 'sociable', 'shy'],
  reptile: ['calm', 'curious', 'lazy', 'patient', 'shy', 'alert', 'easygoing', 'fussy', 'grumpy', 'greedy', 'bold', 'nocturnal'],
  amphibian: ['calm', 'greedy', 'shy', 'nocturnal', 'patient', 'goofy', 'curious', 'quiet', 'clumsy', 'grumpy', 'vocal', 'sleepy'],
  fish: ['graceful', 'curious', 'greedy', 'calm', 'shy', 'sociable', 'feisty', 'bold', 'energetic', 'bossy', 'alert', 'proud'],
  invertebrate: ['patient', 'shy', 'nocturnal', 'calm', 'curious', 'tidy', 'feisty', 'cautious', 'adventurous', 'greedy', 'quiet', 'bold'],
  other: ['curious', 'friendly', 'playful', 'calm', 'shy', 'bold', 'clever', 'gentle', 'greedy', 'sleepy', 'cheeky', 'independent'],
};

/** The traits that are offered first for a kind of animal. Any of the others can be picked too. */
export const traitIdeas = (kind: AnimalKind): readonly TraitKey[] => TRAITS[kind];
