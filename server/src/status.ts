import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { tidyEmbeddedDatabase } from './lib/database/upkeep';
import type { Area } from './lib/http/serve';

export const status: Area = {
  jobs: [tidyEmbeddedDatabase],
  routes({ serve, services: { db, settings }, publicUrl }) {
    serve(api.getHealth, () => db.one(sql`select 'ok' as status`));
    serve(api.getAbout, async () => ({ operatorContact: settings.OPERATOR_CONTACT ?? null, publicUrl: publicUrl() }));
  },
};
