import * as z from 'zod';
import { pastDay, recordId } from '../common/fields';
import { clearableText, normalizeForSearch, textField } from '../common/text';
import { traitKey } from './traits';

export const PET_LIMITS = { name: 40, species: 60, breed: 60, bio: 1000, traits: 10, phrases: 20, phrase: 80 } as const;

/** Blanks and repeats are dropped before a list is counted, so the raw list gets more room than its limit. */
const MAX_RAW_ITEMS = 200;

export const petSex = z.enum(['male', 'female', 'unknown'], 'Sex is male, female or unknown.');

function withoutBlanksOrRepeats(items: string[]): string[] {
  const keys = items.map(normalizeForSearch);
  return items.filter((item, index) => item !== '' && keys.indexOf(normalizeForSearch(item)) === index);
}

function distinctList(item: z.ZodString, max: number, noun: string): z.ZodArray<z.ZodString> {
  const tooMany = `A pet can have at most ${max} ${noun}.`;
  return z
    .array(item, `The ${noun} must be a list.`)
    .max(MAX_RAW_ITEMS, { error: tooMany, abort: true })
    .overwrite((items) => withoutBlanksOrRepeats(items.filter((each) => typeof each === 'string')))
    .max(max, tooMany);
}

function phrases(label: string, noun: string): z.ZodArray<z.ZodString> {
  return distinctList(textField({ label, max: PET_LIMITS.phrase }), PET_LIMITS.phrases, noun);
}

export const petFields = z.object({
  name: textField({ label: 'Name', max: PET_LIMITS.name, required: true }),
  speciesName: textField({ label: 'Species', max: PET_LIMITS.species, required: true }),
  speciesKey: z.int32().positive().nullish(),
  breed: clearableText({ label: 'Breed', max: PET_LIMITS.breed }),
  sex: petSex.optional(),
  birthDate: pastDay('Birth date').nullish(),
  bio: textField({ label: 'Bio', max: PET_LIMITS.bio, multiline: true }).optional(),
  traits: distinctList(z.string().trim().toLowerCase().max(40), PET_LIMITS.traits, 'traits')
    .pipe(z.array(traitKey))
    .optional(),
  habits: phrases('A habit', 'habits').optional(),
  tricks: phrases('A trick', 'tricks').optional(),
});

export const newPet = petFields.extend({ id: recordId.optional() });
export type NewPet = z.infer<typeof newPet>;

export const petPatch = petFields.extend({ coverMediaId: recordId }).partial();
export type PetPatch = z.infer<typeof petPatch>;
