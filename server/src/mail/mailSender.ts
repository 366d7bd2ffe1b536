import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Constant across retries, so that the recipient's mailbox can discard a repeated e-mail. */
  messageId?: string;
}

export interface MailSender {
  /** Resolves when the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/**
 * Returns whether SMTP permanently rejected the recipient or the message. A 5xx reply to another
 * command, such as AUTH, is a configuration fault that a later retry can outlast.
 */
export function isPermanentRejection(error: unknown): boolean {
  const { responseCode = 0, command }: { responseCode?: number; command?: string } = Object(error);
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, messageId }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, messageId });
    },
  };
}
