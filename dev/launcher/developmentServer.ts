import { createServer, type Server } from '@server/createServer';
import { createLogger } from '@server/logging';
import type { Mail } from '@server/mail/mailSender';
import { createPushGateway } from '@server/notifications/pushGateway';
import cors from 'cors';

import { createFakeMailSender, findSignInCode } from '../fakes/fakeMailSender';

function printMail(mail: Mail): void {
  const code = findSignInCode(mail);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `E-mail to ${mail.to}: ${mail.subject}`,
  );
}

/** Starts the real server with a mail sender that prints, and with CORS for the browser preview. */
export function startDevelopmentServer(port: number, databaseUrl: string): Promise<Server> {
  return createServer({
    port,
    databaseUrl,
    authSecret: 'development-secret-with-at-least-32-characters',
    trustProxyHops: 0,
    mailSender: createFakeMailSender(printMail),
    createPushGateway,
    clock: { getTime: Date.now },
    logger: createLogger('warn'),
    middleware: [cors({ exposedHeaders: ['Date'] })],
  });
}
