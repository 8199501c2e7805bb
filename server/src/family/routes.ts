import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { addLink, answerRequest, listLinkRequests, removeLink } from './links';
import { addLittermate } from './littermates';
import { readFamily } from './tree';

export const family: Area = {
  routes({ serve, services }) {
    const { db } = services;
    serve(api.getFamily, ({ viewer, params }) => readFamily(db, viewer, params.id));
    serve(api.addLink, ({ viewer, params, body }) => addLink(services, viewer, params.id, body));
    serve(api.addLittermate, ({ viewer, params, body }) => addLittermate(services, viewer, params.id, body));
    serve(api.listLinkRequests, ({ viewer, query }) => listLinkRequests(db, viewer, query.cursor));
    serve(api.acceptLink, ({ viewer, params }) => answerRequest(services, viewer, params.id, 'accepted'));
    serve(api.declineLink, ({ viewer, params }) => answerRequest(services, viewer, params.id, 'declined'));
    serve(api.removeLink, ({ viewer, params, query }) => removeLink(db, viewer, params.id, query.only));
  },
};
