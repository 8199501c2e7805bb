// The values of the columns from which triggers keep the search index.
import { searchWords, type OwnerSummary, type PetMention } from '@pet-social/domain';

export type SearchedPet = Pick<PetMention, 'name' | 'breed' | 'speciesName'>;
export type SearchedOwner = Pick<OwnerSummary, 'handle' | 'displayName'>;

export const nameWords = ({ name }: SearchedPet): string => searchWords(name);
export const breedWords = ({ breed, speciesName }: SearchedPet): string => searchWords(breed, speciesName);
export const ownerWords = ({ handle, displayName }: SearchedOwner): string => searchWords(handle, displayName);
