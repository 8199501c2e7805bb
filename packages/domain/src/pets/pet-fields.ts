// The one table of what an owner can say about a pet. Request and response schemas, the SQL that reads and saves a
// pet, change detection and the app's form values are all made from it.
import * as z from 'zod';
import { pastDay, recordId } from '../common/fields';
import { clearableText, textField } from '../common/text';
import type { ChangeKind } from '../followers/changes';
import { distinctList } from './phrase-lists';
import { traitKey } from './traits';

export const PET_LIMITS = { name: 40, species: 60, breed: 60, bio: 1000, traits: 10, phrases: 20, phrase: 80 } as const;

export const petSex = z.enum(['male', 'female', 'unknown'], 'Sex is male, female or unknown.');
export const datePrecision = z.enum(['day', 'month', 'year'], 'A birth date is known to the day, month or year.');
export type DatePrecision = z.infer<typeof datePrecision>;

interface PetFieldRule<Input, Stored extends z.ZodType> {
  /** Checks and cleans what a request sends. */
  input: Input;
  /** Shapes the response. It has no limits, so that a record from before a rule still opens. */
  stored: Stored;
  /** The value until one is given. Going back to it is a removal, which followers do not hear of. */
  blank: z.infer<Stored>;
  /** What followers hear of a new value, or of each item added to a list. Null for nothing. */
  change: ChangeKind | null;
}

const field = <Input extends z.ZodType, Stored extends z.ZodType>(
  rule: PetFieldRule<Input, Stored>,
): PetFieldRule<Input, Stored> => rule;

const text = { stored: z.string(), blank: '' };
const optionalText = { stored: z.string().nullable(), blank: null };
const list = { stored: z.array(z.string()), blank: [] };

const phrases = (label: string, noun: string): z.ZodOptional<z.ZodArray<z.ZodString>> =>
  distinctList(textField({ label, max: PET_LIMITS.phrase }), PET_LIMITS.phrases, noun).optional();
const traits = distinctList(z.string().trim().toLowerCase().max(40), PET_LIMITS.traits, 'traits');

/** Each field is stored in the column of `pets` that has its name in snake case. */
export const PET_FIELDS = {
  name: field({ ...text, input: textField({ label: 'Name', max: PET_LIMITS.name, required: true }), change: 'name' }),
  speciesName: field({
    ...text,
    input: textField({ label: 'Species', max: PET_LIMITS.species, required: true }),
    change: 'species',
  }),
  speciesKey: field({
    input: z.int32().positive().nullish(),
    stored: z.number().nullable(),
    blank: null,
    change: null,
  }),
  breed: field({ ...optionalText, input: clearableText({ label: 'Breed', max: PET_LIMITS.breed }), change: 'breed' }),
  sex: field({ input: petSex.optional(), stored: petSex, blank: 'unknown', change: 'sex' }),
  birthDate: field({ ...optionalText, input: pastDay('Birth date').nullish(), change: 'birthDate' }),
  birthDatePrecision: field({
    input: datePrecision.nullish(),
    stored: datePrecision.nullable(),
    blank: null,
    change: 'birthDate',
  }),
  diedOn: field({ ...optionalText, input: pastDay('Date of death').nullish(), change: 'died' }),
  bio: field({
    ...text,
    input: textField({ label: 'Bio', max: PET_LIMITS.bio, multiline: true }).optional(),
    change: 'bio',
  }),
  traits: field({ ...list, input: traits.pipe(z.array(traitKey)).optional(), change: 'trait' }),
  habits: field({ ...list, input: phrases('A habit', 'habits'), change: 'habit' }),
  tricks: field({ ...list, input: phrases('A trick', 'tricks'), change: 'trick' }),
  coverMediaId: field({ ...optionalText, input: recordId.optional(), change: 'cover' }),
};

export type PetField = keyof typeof PET_FIELDS;
export const PET_FIELD_NAMES = Object.keys(PET_FIELDS) as PetField[];

/** One column of the table, by field. */
function eachField<Key extends 'input' | 'stored' | 'blank'>(
  key: Key,
): { [F in PetField]: (typeof PET_FIELDS)[F][Key] } {
  return Object.fromEntries(PET_FIELD_NAMES.map((name) => [name, PET_FIELDS[name][key]])) as never;
}

export const petInputs = z.object(eachField('input'));
export const petValues = z.object(eachField('stored'));
export type PetValues = z.infer<typeof petValues>;
export const BLANK_PET_VALUES: PetValues = eachField('blank');
