import sql from 'sql-template-tag';
import { breedWords, nameWords, ownerWords, type SearchedOwner, type SearchedPet } from '../columns/search-words';
import { inBatches, type Backfill } from '../lib/database/backfills';

const PET_COLUMNS = sql`id, name, breed, species_name as "speciesName"`;
const OWNER_COLUMNS = sql`id, handle, display_name as "displayName"`;

export const fillSearchWords: Backfill = {
  name: 'search-words',
  async run(tx) {
    for await (const pets of inBatches<SearchedPet & { id: string }>(tx, 'pets', PET_COLUMNS)) {
      await tx.run(sql`
        update pets set name_words = words.name, breed_words = words.breed
        from unnest(${pets.map(({ id }) => id)}::uuid[], ${pets.map(nameWords)}::text[], ${pets.map(breedWords)}::text[])
          words (id, name, breed)
        where pets.id = words.id`);
    }
    for await (const owners of inBatches<SearchedOwner & { id: string }>(tx, 'owners', OWNER_COLUMNS)) {
      await tx.run(sql`
        update owners set search_words = words.text
        from unnest(${owners.map(({ id }) => id)}::uuid[], ${owners.map(ownerWords)}::text[]) words (id, text)
        where owners.id = words.id`);
    }
  },
};
