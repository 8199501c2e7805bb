import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends Omit<ParsedMail, 'to'> {
  /** The recipients on its envelope. */
  to: string[];
}

export interface MailServer {
  /** For `SMTP_URL`. */
  url: string;
  /** How many mails it has taken. */
  count: number;
  received: ReceivedMail[];
  mailTo(address: string): ReceivedMail[];
  /** The link in the newest mail to this address. */
  linkFor(address: string): string;
  /** Runs before each mail is taken. It can hold the mail up, or throw an error with a `responseCode`. */
  beforeMail?: (address: string) => unknown;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback. It knows no mailbox whose name starts with `nobody`. */
export async function startMailServer({ keepsMail = true } = {}): Promise<MailServer> {
  async function checkRecipient(address: string): Promise<void> {
    if (address.startsWith('nobody')) throw new Error('No mailbox');
    await server.beforeMail?.(address);
  }

  async function take(stream: Readable, recipients: { address: string }[]): Promise<void> {
    if (keepsMail)
      server.received.push({ ...(await simpleParser(stream)), to: recipients.map(({ address }) => address) });
    else await finished(stream.resume());
    server.count++;
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => void checkRecipient(address).then(() => done(), done),
    onData: (stream, { envelope }, done) => void take(stream, envelope.rcptTo).then(() => done(), done),
  });
  // A test may kill the client in the middle of a mail.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server: MailServer = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    count: 0,
    received: [],
    mailTo: (address) => server.received.filter(({ to }) => to.includes(address)),
    linkFor(address) {
      const link = server
        .mailTo(address)
        .at(-1)
        ?.text?.match(/https?:\S+/)?.[0];
      if (!link) throw new Error(`No link was mailed to ${address}`);
      return link;
    },
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return server;
}
