import { createNwsClient } from './alerts/nwsClient';
import { readConfig, serverConfigSchema } from './config';
import { createServer } from './createServer';
import { createLogger, exitWithError } from './logging';
import { createSmtpMailSender } from './mail/mailSender';
import { createPushGateway } from './notifications/pushGateway';
import { createCoopsClient } from './tides/coopsClient';

async function startServer(): Promise<void> {
  const config = readConfig(serverConfigSchema, process.env);
  const logger = createLogger('info');
  const clock = { getTime: Date.now };
  const server = await createServer({
    port: config.PORT,
    databaseUrl: config.DATABASE_URL,
    authSecret: config.AUTH_SECRET,
    trustProxyHops: config.TRUST_PROXY_HOPS,
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    createPushGateway,
    tideProvider: createCoopsClient({ baseUrl: config.COOPS_BASE_URL, clock }),
    alertProvider: createNwsClient({
      baseUrl: config.NWS_BASE_URL,
      contact: config.MAIL_FROM,
      clock,
    }),
    clock,
    logger,
  });
  logger.info({ port: server.port }, 'Server is listening');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => server.close().then(() => process.exit(0), exitWithError));
  }
}

startServer().catch(exitWithError);
