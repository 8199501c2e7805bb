// Unsubscribing, as RFC 8058 has it. Mail scanners visit links, so a GET only shows a button, and a POST does it.
import { palette } from '@pet-social/kit/src/tokens';
import type { FastifyReply } from 'fastify';
import type { Area } from '../lib/http/serve';
import { mailAlerts } from './alerts';
import { mailDigests } from './digests';
import { htmlPage, markup, row, STYLE, table, type Html } from './html';
import { findSubscription, MAIL_LISTS } from './lists';
import { saveMailPreferences } from './preferences';

const PAGE_HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
};

const BUTTON = markup`<form method="post"><button name="List-Unsubscribe" value="One-Click" style="${STYLE.button};cursor:pointer">Unsubscribe</button></form>`;
const SETTINGS_LINK = markup`<a href="app/settings/email" style="${STYLE.button}">Open email settings</a>`;

function sendPage(reply: FastifyReply, title: string, message: string, action: Html): FastifyReply {
  const card = table(STYLE.card, [
    row('20px 20px 0', markup`<h1 style="${STYLE.heading}">${title}</h1>`),
    row('8px 20px 0', markup`<p style="${STYLE.prose};color:${palette.soft}">${message}</p>`),
    row('20px', action),
  ]);
  return reply
    .headers(PAGE_HEADERS)
    .type('text/html; charset=utf-8')
    .send(htmlPage(title, [row('0', card)]));
}

export const mail: Area = {
  jobs: [mailAlerts, mailDigests],
  routes({ app, services: { db, clock } }) {
    app.register(async (pages) => {
      // Mail providers post a form in either encoding, and it holds nothing that is needed.
      pages.removeAllContentTypeParsers();
      pages.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

      pages.route<{ Querystring: { token?: unknown } }>({
        method: ['GET', 'POST'],
        url: '/unsubscribe',
        async handler({ method, query }, reply) {
          const subscription = await findSubscription(db, String(query.token));
          if (!subscription) {
            const advice = 'Open it again from the email, or switch emails off in Settings.';
            return sendPage(reply.code(400), 'This link is incomplete', advice, SETTINGS_LINK);
          }
          const { name, off } = MAIL_LISTS[subscription.list];
          if (method !== 'POST')
            return sendPage(reply, 'Unsubscribe?', `This stops ${name}, and nothing else.`, BUTTON);
          await saveMailPreferences(db, { id: subscription.ownerId, now: clock() }, off);
          return sendPage(reply, 'You’re unsubscribed', `You will no longer get ${name}.`, SETTINGS_LINK);
        },
      });
    });
  },
};
