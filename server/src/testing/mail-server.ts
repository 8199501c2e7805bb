import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface MailServer {
  /** For `SMTP_URL`. */
  url: string;
  received: { to: string[]; text: string }[];
  /** The link in the newest mail to this address. */
  linkFor(address: string): string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback. It knows no mailbox whose name starts with `nobody`. */
export async function startMailServer(): Promise<MailServer> {
  const received: MailServer['received'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody') ? new Error('No mailbox') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        received.push({ to: envelope.rcptTo.map(({ address }) => address), text });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    linkFor(address) {
      const link = received.findLast(({ to }) => to.includes(address))?.text.match(/https?:\S+/)?.[0];
      if (!link) throw new Error(`No link was mailed to ${address}`);
      return link;
    },
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
