// Hands mail to the operator's SMTP server, or with none, leaves it in the outbox.
import type { SendMailOptions, Transporter } from 'nodemailer';
import pLimit from 'p-limit';
import type { Settings } from './settings';
import { writeToOutbox } from './outbox';

export interface Mail extends Pick<SendMailOptions, 'attachments' | 'headers'> {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** The mail server's own words can quote the address, so only its codes are kept. */
export interface MailFailure {
  /** This mail will never be taken, may be taken later, or the server takes none just now. */
  reason: 'rejected' | 'deferred' | 'unavailable';
  code?: string;
  command?: string;
  responseCode?: number;
}

export interface Mailer {
  /** Whether mail leaves this machine. */
  delivers: boolean;
  /** Sends on connections of its own, so a sign-in link never waits behind digests. Returns the mails that failed. */
  send(mails: Mail[]): Promise<Map<Mail, MailFailure>>;
}

const MAX_CONNECTIONS = 5;
/** A member may be waiting for the response. */
const SMTP_TIMEOUT_MS = 8000;
const SHUTTING_DOWN = 421;
const SIGN_IN_REQUIRED = 530;

function toFailure({ code, command, responseCode }: Omit<MailFailure, 'reason'>): MailFailure {
  const isAboutThisMail =
    (command === 'RCPT TO' || command === 'DATA') &&
    responseCode !== SHUTTING_DOWN &&
    responseCode !== SIGN_IN_REQUIRED;
  const reason = !isAboutThisMail || !responseCode ? 'unavailable' : responseCode >= 500 ? 'rejected' : 'deferred';
  return { reason, code, command, responseCode };
}

/** As an object, an address is never parsed as a list. */
const addressed = (from: string, mail: Mail): SendMailOptions => ({
  ...mail,
  from,
  to: { name: '', address: mail.to },
});

async function openPool(url: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const wait = SMTP_TIMEOUT_MS;
  const timeouts = { connectionTimeout: wait, greetingTimeout: wait, socketTimeout: wait };
  return createTransport({ url, pool: true, maxConnections: MAX_CONNECTIONS, maxRequeues: 0, ...timeouts });
}

async function sendBySmtp(url: string, from: string, mails: Mail[]): Promise<Map<Mail, MailFailure>> {
  const failures = new Map<Mail, MailFailure>();
  const pool = await openPool(url);
  let outage: MailFailure | undefined;
  await pLimit(MAX_CONNECTIONS).map(mails, async (mail) => {
    const failure = outage ?? (await pool.sendMail(addressed(from, mail)).then(() => undefined, toFailure));
    if (failure) failures.set(mail, failure);
    if (failure?.reason === 'unavailable') outage = failure;
  });
  pool.close();
  return failures;
}

/** Left unencoded, so that a person can copy a link out of it. */
function asReadableMessage(from: string, { to, subject, text }: Mail): string {
  const headers = [`From: ${from}`, `To: ${to}`, `Subject: ${subject}`, `Date: ${new Date().toUTCString()}`];
  return [...headers, 'Content-Type: text/plain; charset=utf-8', '', text].join('\n');
}

async function asMimeMessage(from: string, mail: Mail): Promise<string> {
  const { createTransport } = await import('nodemailer');
  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(addressed(from, mail));
  return String(message);
}

export function createMailer(settings: Settings): Mailer {
  const { SMTP_URL, IN_MEMORY, PUBLIC_URL = 'http://localhost' } = settings;
  const from = settings.MAIL_FROM ?? `Pet Social Profile <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  if (SMTP_URL) return { delivers: true, send: (mails) => sendBySmtp(SMTP_URL, from, mails) };
  return {
    delivers: false,
    async send(mails) {
      for (const mail of mails) {
        if (IN_MEMORY) console.log(`\n${asReadableMessage(from, mail)}`);
        else
          await writeToOutbox(
            settings,
            mail.to,
            mail.html ? await asMimeMessage(from, mail) : asReadableMessage(from, mail),
          );
      }
      return new Map();
    },
  };
}
