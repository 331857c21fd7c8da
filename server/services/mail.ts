import { createTransport } from 'nodemailer';
import { Problem } from '../problem';
import type { ServerSettings } from '../settings/settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  priority?: 'high' | 'normal';
}

export interface Mailer {
  send(letter: Letter): Promise<void>;
}

const PATIENCE_MS = 10_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: ServerSettings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(letter) {
      try {
        await transport.sendMail({ ...letter, from: MAIL_FROM });
      } catch (cause) {
        throw new Problem('mailUnavailable', {
          why: 'The relay at SMTP_URL did not take a message',
          cause,
        });
      }
    },
  };
}
