import { hash, verify } from '@node-rs/argon2';
import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { againstRule, Refusal } from '../lib/http/refusal';
import type { Area } from '../lib/http/serve';
import { endSessions, openSession } from './sessions';

export const accounts: Area = {
  routes({ serve, services }) {
    const { db, clock } = services;

    serve(api.signUp, async ({ body }) => {
      const account = await db.first<{ id: string }>(sql`
        insert into accounts (email, password_hash, created_at)
        values (${body.email}, ${await hash(body.password)}, ${clock()})
        on conflict do nothing returning id`);
      if (!account) throw againstRule('email_taken', 'That email already has an account. Log in instead.', 'email');
      return openSession(services, account.id);
    });

    serve(api.logIn, async ({ body }) => {
      const account = await db.first<{ id: string; passwordHash: string | null }>(sql`
        select id, password_hash as "passwordHash" from accounts where email = ${body.email}`);
      if (!account?.passwordHash || !(await verify(account.passwordHash, body.password))) {
        throw new Refusal(401, 'wrong_credentials', 'That email and password do not match.');
      }
      return openSession(services, account.id);
    });

    serve(api.logOut, ({ session }) => endSessions(services, session.accountId, { only: session }));
  },
};
