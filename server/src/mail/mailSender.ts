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
const AUTHENTICATION_REQUIRED_REPLY = 530;

/**
 * Returns whether SMTP permanently rejected the recipient or the message. Other 5xx replies, such
 * as those about credentials, are configuration faults, so a later retry can succeed.
 */
export function isPermanentRejection(error: unknown): boolean {
  const { responseCode = 0, command }: { responseCode?: number; command?: string } = Object(error);
  if (responseCode === AUTHENTICATION_REQUIRED_REPLY) return false;
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

/** nodemailer passes `=?` through, and mail clients would decode it as an RFC 2047 encoded word. */
function escapeSubject(subject: string): string {
  if (!subject.includes('=?')) return subject;
  // 11 characters keep each encoded word within the limit of 75 bytes.
  const chunks = subject.replace(/\s+/g, ' ').match(/.{1,11}/gu) ?? [];
  return chunks.map((chunk) => `=?UTF-8?B?${Buffer.from(chunk).toString('base64')}?=`).join(' ');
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
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject: escapeSubject(subject),
        text,
        messageId,
      });
    },
  };
}
