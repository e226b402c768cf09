import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Clock, Instant } from '@logbook/domain';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mailer } from '../src/adapters/mailer';
import { createSmtpMailer } from '../src/adapters/smtp-mailer';

interface MailboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The verification code in `text`, if it has one. */
  code: string | null;
  receivedAt: Instant;
}

export interface Mailbox {
  /** The production mailer, configured to send to this mailbox. */
  mailer: Mailer;
  port: number;
  /** Newest first. */
  messages: readonly MailboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: Readable, clock: Clock): Promise<MailboxMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
  return { to: to?.[0]?.address ?? '', subject, text, code, receivedAt: clock.getNow() };
}

/** Starts an SMTP server on loopback, by default on a free port, that keeps the received messages in memory. */
export async function startMailbox(clock: Clock, requestedPort = 0): Promise<Mailbox> {
  const messages: MailboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream, clock).then((message) => {
        messages.unshift(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    mailer: createSmtpMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, from: 'Stavebný denník <dennik@example.com>' }),
    port,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
