import { api, EXPORT_FILE_NAME } from '@pet-social/domain';
import type { FastifyReply } from 'fastify';
import sql from 'sql-template-tag';
import { HttpError } from '../lib/http/errors';
import type { Area } from '../lib/http/serve';
import type { RateLimit } from '../lib/rate-limits';
import { createSigner } from '../lib/signatures';
import type { Viewer } from '../lib/viewer';
import { archiveEntries } from './archive';
import { zipStream } from './zip';

/** The address stays in a browser's list of downloads, so it must be dead by the time anyone looks there. */
const LINK_LIFETIME_MS = 60_000;

export const EXPORTS: RateLimit = {
  name: 'export',
  allowed: 6,
  perSeconds: 60 * 60,
  message: 'You have just downloaded your data several times.',
};

export const dataExport: Area = {
  routes({ serve, services }) {
    const { db, clock, rateLimiter } = services;

    async function sendArchive(reply: FastifyReply, viewer: Viewer): Promise<void> {
      await rateLimiter.spend(EXPORTS, viewer.id);
      await reply
        .type('application/zip')
        .headers({ 'cache-control': 'no-store', 'content-disposition': `attachment; filename="${EXPORT_FILE_NAME}"` })
        .send(zipStream(archiveEntries(services, viewer)));
    }

    serve(api.exportMe, ({ reply, viewer }) => sendArchive(reply, viewer));

    serve(api.createExportLink, async ({ viewer }) => {
      // The app can show a refusal here, and cannot once the browser has taken over.
      await rateLimiter.check(EXPORTS, viewer.id);
      const pass = (await createSigner(db, 'export')).sign(viewer.id, String(+viewer.now + LINK_LIFETIME_MS));
      return { url: `${api.downloadExport.path}?pass=${pass}` };
    });

    serve(api.downloadExport, async ({ reply, query }) => {
      const [id, expires] = (await createSigner(db, 'export')).verify(query.pass);
      const now = clock();
      if (!id || Number(expires) < +now || !(await db.run(sql`select from owners where id = ${id} and not hidden`))) {
        throw new HttpError(404, 'not_found', 'This download has expired. Start it again from Settings.');
      }
      await sendArchive(reply, { id, now });
    });
  },
};
