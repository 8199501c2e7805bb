import { HttpError, invalid } from '../lib/http/errors';
import type { Mailer } from '../lib/mail';

interface LinkMail {
  to: string;
  subject: string;
  /** What the link does, and for how long. */
  purpose: string;
  lifetime: string;
  link: string;
}

/** Sent at once and never queued, because the member is waiting and must hear of a failure. */
export async function mailLink(mailer: Mailer, { to, subject, purpose, lifetime, link }: LinkMail): Promise<void> {
  const text = `${purpose}\n\n${link}\n\nIt works once, for ${lifetime}. If you did not ask for it, ignore this mail.\n`;
  const [smtp] = (await mailer.send([{ to, subject, text }])).values();
  if (!smtp) return;
  if (smtp.reason === 'rejected' && smtp.command === 'RCPT TO') {
    throw invalid('email', 'Mail cannot be delivered to that address.');
  }
  throw Object.assign(new HttpError(502, 'mail_failed', 'The mail could not be sent. Try again in a few minutes.'), {
    smtp,
  });
}
