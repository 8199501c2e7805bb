import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { reportAbuse } from './abuse-reports';
import { block, listBlocked, unblock } from './blocks';
import { trustCommands } from './commands';
import { listVouches } from './vouch-list';
import { giveVouch, withdrawVouch } from './vouches';

export const trust: Area = {
  commands: trustCommands,
  routes({ serve, services }) {
    const { db } = services;
    serve(api.giveVouch, ({ viewer, params, body }) => giveVouch(services, viewer, params.id, body.howKnown));
    serve(api.withdrawVouch, ({ viewer, params }) => withdrawVouch(services, viewer, params.id));
    serve(api.listVouches, ({ viewer, params, query }) => listVouches(db, viewer, params.id, query.cursor));
    serve(api.blockOwner, ({ viewer, params }) => block(services, viewer, params.id));
    serve(api.unblockOwner, ({ viewer, params }) => unblock(db, viewer, params.id));
    serve(api.listBlocked, ({ viewer, query }) => listBlocked(db, viewer, query.cursor));
    serve(api.reportAbuse, ({ viewer, body }) => reportAbuse(services, viewer, body));
  },
};
