import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { normalizeEmail } from './addresses';
import { redeemConfirmationLink, sendConfirmationLink } from './confirmation';
import { accountExists, deleteAccount, purgeOwner } from './deletion';
import { removeStaleSignIns } from './expiry';
import { LINK_REQUESTS, LINKS_TO_ONE_ADDRESS, LOG_INS, networkOf, PASSWORD_TRIES, SIGN_UPS } from './limits';
import { previewMagicLink, redeemMagicLink, sendMagicLink } from './magic-links';
import { logIn, setPassword, signUp } from './passwords';
import { endSessions } from '../sessions/sessions';

export const accounts: Area = {
  jobs: [purgeOwner, removeStaleSignIns],
  routes({ serve, services }) {
    const { rateLimiter, mailer } = services;

    serve(api.signUp, async ({ request, body }) => {
      await rateLimiter.spend(SIGN_UPS, networkOf(request));
      return signUp(services, body);
    });

    serve(api.logIn, async ({ request, body }) => {
      const network = networkOf(request);
      await rateLimiter.spend(LOG_INS, network);
      await rateLimiter.spend(PASSWORD_TRIES, `${network} ${normalizeEmail(body.email)}`);
      return logIn(services, body);
    });

    serve(api.sendMagicLink, async ({ request, body }) => {
      await rateLimiter.spendOn(LINK_REQUESTS, networkOf(request), () =>
        rateLimiter.spendOn(LINKS_TO_ONE_ADDRESS, normalizeEmail(body.email), () => sendMagicLink(services, body)),
      );
      return { sendsMail: mailer.delivers };
    });

    serve(api.sendConfirmationLink, async ({ request, session }) => {
      await rateLimiter.spendOn(LINK_REQUESTS, networkOf(request), () =>
        sendConfirmationLink(services, session.accountId),
      );
      return { sendsMail: mailer.delivers };
    });

    serve(api.setPassword, async ({ session, body }) => {
      await rateLimiter.spend(PASSWORD_TRIES, session.tokenHash.toString('hex'));
      await setPassword(services, session, body);
    });

    serve(api.previewMagicLink, ({ body }) => previewMagicLink(services, body.token));
    serve(api.redeemMagicLink, ({ body }) => redeemMagicLink(services, body.token));
    serve(api.redeemConfirmationLink, ({ session, body }) =>
      redeemConfirmationLink(services, session.accountId, body.token),
    );
    serve(api.checkAccount, async ({ body }) => ({ exists: await accountExists(services.db, body.authUserId) }));
    serve(api.logOut, ({ session }) => endSessions(services, session.accountId, { only: session }));
    serve(api.deleteMe, ({ session }) => deleteAccount(services, session.accountId));
  },
};
