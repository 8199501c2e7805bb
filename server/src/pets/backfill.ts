import { completenessOf } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { inBatches, type Backfill } from '../lib/database/backfills';
import { STORED_PET_COLUMNS, type StoredPet } from './stored-pet';

/** Works every stored percent out again. It changes no text and no time, so followers hear nothing. */
export const recomputeCompleteness: Backfill = {
  name: 'completeness',
  async run(tx) {
    for await (const pets of inBatches<StoredPet>(tx, 'pets p', STORED_PET_COLUMNS)) {
      await tx.run(sql`
        update pets set completeness = fresh.percent
        from unnest(${pets.map(({ id }) => id)}::uuid[], ${pets.map(completenessOf)}::integer[]) fresh (id, percent)
        where pets.id = fresh.id and completeness <> fresh.percent`);
    }
  },
};
