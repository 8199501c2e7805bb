import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import { startMailServer } from '../testing/mail-server';
import { TEST_PASSWORD } from '../testing/members';
import { HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';

const mail = await startMailServer();
afterAll(mail.stop);
const server = serverForSuite({ SMTP_URL: mail.url });

const newestToken = () => mail.received.at(-1).text.match(/#token=(\S+)/)[1];
const signUp = (email) => server.visitor.call(api.signUp, { body: { email, password: TEST_PASSWORD } });
const logIn = (email) => server.visitor.call(api.logIn, { body: { email, password: TEST_PASSWORD } });

async function signInByLink(email) {
  await server.visitor.call(api.sendMagicLink, { body: { email } });
  return server.visitor.call(api.redeemMagicLink, { body: { token: newestToken() } });
}

describe('confirming', () => {
  async function askForLink(member) {
    expect(await member.call(api.sendConfirmationLink)).toEqual({ sendsMail: true });
    return { body: { token: newestToken() } };
  }

  test("works once, only in the member's own session, and revokes nothing then or later", async () => {
    const [member, stranger] = [await server.member(), await server.member()];
    const link = await askForLink(member);
    expect(mail.linkFor(member.email)).toMatch(/\/app\/confirm-email#token=[\w-]{43}$/);
    expect((await stranger.callForError(api.redeemConfirmationLink, link)).code).toBe('link_spent');
    expect((await server.visitor.callForError(api.redeemMagicLink, link)).code).toBe('link_spent');
    expect((await member.call(api.getMe)).emailConfirmed).toBe(false);

    await member.call(api.redeemConfirmationLink, link);
    expect((await member.callForError(api.redeemConfirmationLink, link)).code).toBe('link_spent');
    expect((await member.callForError(api.sendConfirmationLink)).code).toBe('already_confirmed');
    expect((await signInByLink(member.email)).passwordRevoked).toBe(false);
    expect(await member.call(api.getMe)).toMatchObject({ emailConfirmed: true, hasPassword: true });
  });

  test('a link lasts a day, and not past a password change', async () => {
    const member = await server.member();
    const stale = await askForLink(member);
    server.skip(24 * HOUR);
    expect((await member.callForError(api.redeemConfirmationLink, stale)).code).toBe('link_spent');
    const unused = await askForLink(member);
    await member.call(api.setPassword, { body: { password: 'changed in a hurry', currentPassword: TEST_PASSWORD } });
    expect((await member.callForError(api.redeemConfirmationLink, unused)).code).toBe('link_spent');
  });
});

describe("a domain's Unicode and xn-- spellings", () => {
  test.each([
    ['kim@müller.example', 'kim@xn--mller-kva.example'],
    ['lou@xn--mller-kva.example', 'Lou@MÜLLER.example'],
  ])('%s and %s are one account', async (first, second) => {
    const { authUserId } = await signUp(first);
    await expect(signUp(second)).rejects.toThrow('already has an account');
    expect(await logIn(second)).toMatchObject({ authUserId });
    expect(await signInByLink(second)).toMatchObject({ authUserId });
  });

  test('both accounts of a pair from 1.0.0 still sign in, and the one that is left keeps the address', async () => {
    const { db } = server.services;
    const [unicode, ascii] = ['pat@müller.example', 'pat@xn--mller-kva.example'];
    const ids = { [unicode]: (await signUp(unicode)).authUserId, [ascii]: (await signUp('x@example.test')).authUserId };
    await db.run(sql`update accounts set email = ${ascii} where id = ${ids[ascii]}`);
    for (const [email, authUserId] of Object.entries(ids)) {
      expect(await logIn(email)).toMatchObject({ authUserId });
      expect(await signInByLink(email)).toMatchObject({ authUserId });
    }
    await db.run(sql`delete from accounts where id = ${ids[unicode]}`);
    await expect(signUp(unicode)).rejects.toThrow('already has an account');
  });
});
