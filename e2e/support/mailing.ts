import { startMailServer, type MailServer } from '../../server/src/testing/mail-server';
import { startTestServer, type TestServer } from '../../server/src/testing/server';
import { test } from '.';

/** A mail server, and a server that sends through it, for one group of tests. Both are there once the first starts. */
export function mailingServer(): { mail: MailServer; mailing: TestServer } {
  const [mail, mailing] = [{} as MailServer, {} as TestServer];
  test.beforeAll(async () => {
    Object.assign(mail, await startMailServer());
    Object.assign(mailing, await startTestServer({ SMTP_URL: mail.url }));
  });
  test.afterAll(async () => {
    await mailing.stop();
    await mail.stop();
  });
  return { mail, mailing };
}
