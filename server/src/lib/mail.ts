import type { Transporter } from 'nodemailer';
import { invalid, HttpError } from './http/errors';
import type { Settings } from './settings';
import { writeToOutbox } from './outbox';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Whether mail leaves this machine. */
  delivers: boolean;
  send(mail: Mail): Promise<void>;
}

/** A member is waiting for the answer. */
const SMTP_TIMEOUT_MS = 8000;

function explainFailure(cause: { code?: string; command?: string; responseCode?: number }): never {
  const { code, command, responseCode = 0 } = cause;
  if (command === 'RCPT TO' && responseCode >= 500) throw invalid('email', 'Mail cannot be delivered to that address.');
  const detail = 'The mail could not be sent. Try again in a few minutes, or log in with a password.';
  // The mail server's own words can quote the address, so only its codes are logged.
  throw Object.assign(new HttpError(502, 'mail_failed', detail), { smtp: { code, command, responseCode } });
}

function smtpMailer(url: string, from: string): Mailer {
  let transport: Promise<Transporter> | undefined;

  async function connect(): Promise<Transporter> {
    const { createTransport } = await import('nodemailer');
    const wait = SMTP_TIMEOUT_MS;
    return createTransport({ url, connectionTimeout: wait, greetingTimeout: wait, socketTimeout: wait });
  }

  return {
    delivers: true,
    async send({ to, ...message }) {
      const smtp = await (transport ??= connect());
      await smtp.sendMail({ ...message, from, to: { name: '', address: to } }).catch(explainFailure);
    },
  };
}

/** Left unencoded, so that a person can copy a link out of it. */
function asReadableMessage(from: string, { to, subject, text }: Mail): string {
  const headers = [`From: ${from}`, `To: ${to}`, `Subject: ${subject}`, `Date: ${new Date().toUTCString()}`];
  return [...headers, 'Content-Type: text/plain; charset=utf-8', '', text].join('\n');
}

export function createMailer(settings: Settings): Mailer {
  const { SMTP_URL, IN_MEMORY, PUBLIC_URL = 'http://localhost' } = settings;
  const from = settings.MAIL_FROM ?? `Pet Social Profile <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  if (SMTP_URL) return smtpMailer(SMTP_URL, from);
  return {
    delivers: false,
    async send(mail) {
      const message = asReadableMessage(from, mail);
      if (IN_MEMORY) console.log(`\n${message}`);
      else await writeToOutbox(settings, mail.to, message);
    },
  };
}
