import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { eraseLastLocation, readMe, saveLastLocation, setUpOwner, updateMe } from './me';

export const me: Area = {
  routes({ serve, services }) {
    const { db } = services;
    serve(api.setUpMe, ({ session, body }) => setUpOwner(services, session.accountId, body));
    serve(api.getMe, ({ viewer }) => readMe(db, viewer));
    serve(api.updateMe, ({ viewer, body }) => updateMe(services, viewer, body));
    serve(api.shareLocation, ({ viewer, body }) => saveLastLocation(db, viewer, body));
    serve(api.eraseLocation, ({ viewer }) => eraseLastLocation(db, viewer));
  },
};
