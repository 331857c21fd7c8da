import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const letters: (Email & { recipients: string[] })[] = [];
  const controls = { refusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, next) =>
      next(controls.refusing ? new Error('Try again later') : undefined),
    onData(stream, { envelope }, next) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(letter => letters.push({ ...letter, recipients }))
        .then(() => next(), next);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const lastTo = (email: string) =>
    letters.findLast(({ recipients }) => recipients.includes(email));
  return Object.assign(controls, {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    letters,
    lastTo,
    /** The newest sign-in code mailed to an address. */
    codeFor(email: string): string {
      const code = /\b\d{6}\b/.exec(lastTo(email)?.text ?? '')?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  });
}
