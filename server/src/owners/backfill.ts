import { cleanText, type OwnerName } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { ownerNameColumns } from '../columns/owner';
import { ownerWords } from '../columns/search-words';
import { inBatches, type Backfill } from '../lib/database/backfills';

/** Names that were stored before invisible text counted as blank. One that nobody can see becomes the handle. */
export const cleanDisplayNames: Backfill = {
  name: 'display-names',
  async run(tx) {
    for await (const owners of inBatches<OwnerName>(tx, 'owners o', ownerNameColumns('o'))) {
      for (const { id, handle, displayName: stored } of owners) {
        const displayName = cleanText(stored) || handle;
        if (displayName === stored) continue;
        await tx.run(sql`
          update owners set display_name = ${displayName}, search_words = ${ownerWords({ handle, displayName })}
          where id = ${id}`);
      }
    }
  },
};
