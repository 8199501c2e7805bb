import multipart from '@fastify/multipart';
import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import type { RateLimit } from '../lib/rate-limits';
import { removeAvatar, setAvatar } from './avatar';
import { listGallery, readMedia } from './read';
import { sendFile, sendThumbnail } from './send-file';
import { sweepFiles, sweepLeftovers } from '../files/sweep';
import { deleteMedia, updateMedia, uploadMedia } from './write';

export const UPLOADS: RateLimit = {
  name: 'uploads',
  allowed: 1000,
  perSeconds: 60 * 60,
  message: 'You have uploaded a great many files in the last hour. Try again later.',
};

export const media: Area = {
  jobs: [sweepFiles, sweepLeftovers],
  routes({ app, serve, services }) {
    const { db, rateLimiter } = services;
    app.register(multipart);
    serve(api.listGallery, ({ viewer, params, query }) => listGallery(db, viewer, params.id, query.cursor));
    serve(api.uploadMedia, async ({ viewer, params, request }) => {
      await rateLimiter.spend(UPLOADS, viewer.id);
      return uploadMedia(services, viewer, params.id, request);
    });
    serve(api.getMedia, ({ viewer, params }) => readMedia(db, viewer, params.id));
    serve(api.updateMedia, ({ viewer, params, body }) => updateMedia(services, viewer, params.id, body));
    serve(api.deleteMedia, ({ viewer, params }) => deleteMedia(services, viewer, params.id));
    serve(api.getMediaFile, (call) => sendFile(services, call));
    serve(api.getMediaThumbnail, (call) => sendThumbnail(services, call));
    serve(api.setAvatar, async ({ viewer, request }) => {
      await rateLimiter.spend(UPLOADS, viewer.id);
      return setAvatar(services, viewer, request);
    });
    serve(api.removeAvatar, ({ viewer }) => removeAvatar(services, viewer));
  },
};
