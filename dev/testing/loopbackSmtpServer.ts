import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getLastSignInCode } from '../fakes/fakeMailSender';

export interface ReceivedMail {
  /** The envelope's recipients, separated by commas. */
  to: string;
  subject: string;
  text: string;
  parsed: ParsedMail;
}

/** Decides an SMTP reply. It throws `createSmtpError` to refuse, and can wait to stall. */
type ReplyHook<Subject> = (subject: Subject) => void | Promise<void>;

export interface LoopbackSmtpServer {
  /** A value for `SMTP_URL`. */
  url: string;
  /** The accepted e-mails, in order of receipt. */
  mails: ReceivedMail[];
  /** Assign a hook to change the reply to `RCPT TO` or to `DATA`. */
  hooks: { onRecipient?: ReplyHook<string>; onMail?: ReplyHook<ReceivedMail> };
  /** During an outage, every new connection is reset. The port stays reserved. */
  setOutage(isDown: boolean): void;
  listMailsTo(email: string): ReceivedMail[];
  /** Returns the last sign-in code sent to `email`. */
  getSignInCode(email: string): string;
  close(): Promise<void>;
}

export function createSmtpError(responseCode: number): Error {
  return Object.assign(new Error('Refused by the test'), { responseCode });
}

/** Starts an SMTP server without TLS or authentication. Port 0 selects a free port. */
export async function startLoopbackSmtpServer(port = 0): Promise<LoopbackSmtpServer> {
  const mails: ReceivedMail[] = [];
  const hooks: LoopbackSmtpServer['hooks'] = {};
  let hasOutage = false;

  async function acceptRecipient(address: string): Promise<void> {
    await hooks.onRecipient?.(address);
  }

  async function acceptMail(to: string, parsed: ParsedMail): Promise<void> {
    const mail = { to, subject: parsed.subject ?? '', text: parsed.text ?? '', parsed };
    await hooks.onMail?.(mail);
    mails.push(mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, reply) {
      acceptRecipient(address).then(() => reply(), reply);
    },
    onData(stream, { envelope }, reply) {
      const to = envelope.rcptTo.map(({ address }) => address).join(',');
      simpleParser(stream)
        .then((parsed) => acceptMail(to, parsed))
        .then(() => reply(), reply);
    },
  });
  // A client that is killed resets its connection, which the server emits as an error.
  smtpServer.on('error', () => {});
  const netServer = smtpServer.listen(port, '127.0.0.1');
  netServer.on('connection', (socket) => hasOutage && socket.resetAndDestroy());
  await once(netServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    mails,
    hooks,
    setOutage: (isDown) => void (hasOutage = isDown),
    listMailsTo: (email) => mails.filter(({ to }) => to === email),
    getSignInCode: (email) => getLastSignInCode(mails, email),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
