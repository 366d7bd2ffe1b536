import { createServer, type Server } from '@server/createServer';
import { createLogger } from '@server/logging';
import type { Mail } from '@server/mail/mailSender';
import { createPushGateway } from '@server/notifications/pushGateway';
import cors from 'cors';

import { createFakeMailSender, findSignInCode } from '../fakes/fakeMailSender';
import { createSimulatedAlertProvider } from '../fakes/simulatedAlertProvider';
import { simulatedTideProvider } from '../fakes/simulatedTideProvider';

function printMail(mail: Mail): void {
  const code = findSignInCode(mail);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `E-mail to ${mail.to}: ${mail.subject}`,
  );
}

/** Starts the real server with printed mail, simulated providers, and CORS for the browser preview. */
export function startDevelopmentServer(port: number, databaseUrl: string): Promise<Server> {
  const clock = { getTime: Date.now };
  return createServer({
    port,
    databaseUrl,
    authSecret: 'development-secret-with-at-least-32-characters',
    trustProxyHops: 0,
    mailSender: createFakeMailSender(printMail),
    createPushGateway,
    tideProvider: simulatedTideProvider,
    alertProvider: createSimulatedAlertProvider(clock),
    clock,
    logger: createLogger('warn'),
    middleware: [cors({ exposedHeaders: ['Date'] })],
  });
}
