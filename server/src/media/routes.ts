import multipart from '@fastify/multipart';
import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { removeAvatar, setAvatar } from './avatar';
import { cancelUpload } from './cancel';
import { createConversionQueue } from './conversions';
import { admitUpload } from './limits';
import { addOlderPreviews, queueOlderPreviews } from './older-previews';
import { listGallery, readMedia } from './read';
import { sendFile, sendPreview } from './send-file';
import { sweepFiles, sweepLeftovers } from '../files/sweep';
import { uploadMedia } from './upload';
import { deleteMedia, updateMedia } from './write';

export const media: Area = {
  jobs: [sweepFiles, sweepLeftovers, addOlderPreviews],
  routes({ app, serve, services }) {
    const { db, rateLimiter } = services;
    const conversions = createConversionQueue();
    app.register(multipart);
    app.addHook('onReady', () => queueOlderPreviews(services));
    serve(api.listGallery, ({ viewer, params, query }) => listGallery(db, viewer, params.id, query.cursor));
    serve(api.uploadMedia, async ({ viewer, params, request }) => {
      await admitUpload(rateLimiter, viewer.id, request);
      return uploadMedia(services, { viewer, request, conversions }, params.id);
    });
    serve(api.cancelUpload, ({ viewer, params }) => cancelUpload(services, viewer, params.id, params.mediaId));
    serve(api.getMedia, ({ viewer, params }) => readMedia(db, viewer, params.id));
    serve(api.updateMedia, ({ viewer, params, body }) => updateMedia(services, viewer, params.id, body));
    serve(api.deleteMedia, ({ viewer, params }) => deleteMedia(services, viewer, params.id));
    serve(api.getMediaFile, (call) => sendFile(services, call));
    serve(api.getMediaThumbnail, (call) => sendPreview(services, call, 'thumbnail'));
    serve(api.getMediaTile, (call) => sendPreview(services, call, 'tile'));
    serve(api.getMediaSmall, (call) => sendPreview(services, call, 'small'));
    serve(api.setAvatar, async ({ viewer, request }) => {
      await admitUpload(rateLimiter, viewer.id, request);
      return setAvatar(services, { viewer, request, conversions });
    });
    serve(api.removeAvatar, ({ viewer }) => removeAvatar(services, viewer));
  },
};
