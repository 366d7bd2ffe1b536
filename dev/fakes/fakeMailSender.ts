import type { Mail, MailSender } from '@server/mail/mailSender';

export interface FakeMailSender extends MailSender {
  mails: Mail[];
  listMailsTo(email: string): Mail[];
  /** Returns the last sign-in code sent to `email`. */
  getSignInCode(email: string): string;
}

export function findSignInCode(mail: Pick<Mail, 'text'>): string | undefined {
  return mail.text.match(/^Your Dueback sign-in code is (\d{6})/)?.[1];
}

export function getLastSignInCode(mails: Mail[], email: string): string {
  const code = mails
    .filter(({ to }) => to === email)
    .map(findSignInCode)
    .findLast(Boolean);
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}

/** Creates a mail sender that records each e-mail, and passes it to `onMail`. */
export function createFakeMailSender(onMail?: (mail: Mail) => void): FakeMailSender {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
      onMail?.(mail);
    },
    listMailsTo: (email) => mails.filter(({ to }) => to === email),
    getSignInCode: (email) => getLastSignInCode(mails, email),
  };
}
