import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { vacuumEmbeddedDatabase } from './lib/database/upkeep';
import type { Area } from './lib/http/serve';

export const status: Area = {
  jobs: [vacuumEmbeddedDatabase],
  routes({ serve, services: { db, settings }, publicUrl }) {
    serve(api.getHealth, () => db.one(sql`select 'ok' as status`));
    serve(api.getAbout, async () => ({ operatorContact: settings.OPERATOR_CONTACT ?? null, publicUrl: publicUrl() }));
  },
};
