import { codeRequestSchema, codeVerificationSchema } from '@core/accounts/user';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { parseInput } from '@core/validation/parseInput';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { createRateLimit } from '../http/rateLimit';
import type { Mail } from '../mail/mailSender';
import { CODE_LIFETIME_MIN, generateCode, redeemCode, storeCode } from './signInCodes';
import { users } from './tables';
import { issueToken } from './tokens';
import { serializeUser } from './users';

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Dueback sign-in code',
    text:
      `Your Dueback sign-in code is ${code}\n\n` +
      `It works once and expires in ${CODE_LIFETIME_MIN} minutes.\n` +
      'If you did not ask for it, you can ignore this e-mail.\n',
  };
}

export function createSignInRouter(context: ServerContext): Router {
  const { database, clock, mailSender, logger } = context;
  const emailLimit = createRateLimit(database, {
    name: 'codes_by_email',
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    reason: 'Too many codes were sent to this address',
  });
  const clientLimit = createRateLimit(database, {
    name: 'codes_by_client',
    maxCount: 100,
    windowMs: HOUR_MS,
    reason: 'Too many codes were requested from your network',
  });
  const router = Router();

  router.post('/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await clientLimit.countAttempt(request.ip ?? '');
    await emailLimit.countAttempt(email);
    const code = generateCode();
    try {
      await mailSender.sendMail(buildCodeMail(email, code));
    } catch (error) {
      logger.error({ error }, 'SMTP delivery of a sign-in code failed');
      await emailLimit.refundAttempt(email);
      throw new HttpError(
        503,
        'mail_unavailable',
        'We could not e-mail your code. Check the address and try again.',
      );
    }
    // Only a sent code is stored: a refunded attempt must not grant more guesses.
    await storeCode(context, email, code);
    response.sendStatus(204);
  });

  router.post('/verify', async (request, response) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body);
    if (!(await redeemCode(context, email, code))) {
      throw new HttpError(401, 'invalid_code', 'That code is wrong or has expired');
    }
    const createdAt = toIsoTime(clock.getTime());
    const [row] = await database
      .insert(users)
      .values({ email, createdAt })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    const user = serializeUser(row);
    response.json({ token: await issueToken(database, user.id, createdAt), user });
  });

  return router;
}
