import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { block, listBlocked, unblock } from './blocks';
import { establishMembers, establishStoredMembers } from './established';
import { listThanks } from './helpers';
import { setReferenceHidden } from './references';
import { listVouches } from './vouch-list';
import { giveVouch, withdrawVouch } from './vouches';

export const trust: Area = {
  jobs: [establishMembers],
  backfills: [establishStoredMembers],
  routes({ serve, services }) {
    const { db } = services;
    serve(api.giveVouch, ({ viewer, params, body }) => giveVouch(services, viewer, params.id, body));
    serve(api.withdrawVouch, ({ viewer, params }) => withdrawVouch(services, viewer, params.id));
    serve(api.listVouches, ({ viewer, params, query }) => listVouches(db, viewer, params.id, query.cursor));
    serve(api.hideReference, ({ viewer, params }) => setReferenceHidden(db, viewer, params.id, true));
    serve(api.showReference, ({ viewer, params }) => setReferenceHidden(db, viewer, params.id, false));
    serve(api.listThanks, ({ viewer, params, query }) => listThanks(db, viewer, params.id, query.cursor));
    serve(api.blockOwner, ({ viewer, params }) => block(services, viewer, params.id));
    serve(api.unblockOwner, ({ viewer, params }) => unblock(db, viewer, params.id));
    serve(api.listBlocked, ({ viewer, query }) => listBlocked(db, viewer, query.cursor));
  },
};
