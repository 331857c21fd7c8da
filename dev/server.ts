import type { Mailer } from '../server/services/mail';
import { realOutside } from '../server/services/services';
import { readSettings } from '../server/settings/settings';
import { startServer, type RunningServer } from '../server/start';
import { ensureDatabase } from './serverDatabase';
import { startCannedModel } from './serverModel';
import { localShops } from './serverShop';

const printingMailbox: Mailer = {
  send({ to, subject, text }) {
    const body = text.replace(/\n+/g, '\n    ');
    console.log(`\n  Mail to ${to}: ${subject}\n    ${body}\n`);
    return Promise.resolve();
  },
};

/**
 * Starts the server on a free loopback port, with its stand-ins. `appUrl` serves the app, and forwards the
 * server's `prefixes` to it. If it can't start, it says why and gives null: on-device workspaces need no server.
 */
export async function startDevServer(
  appUrl: string,
): Promise<RunningServer | null> {
  const { env } = process;
  const model = env.AI_BASE_URL ? null : await startCannedModel();
  try {
    const settings = readSettings({
      SECRET_KEY: 'a key for development, known to everyone',
      SMTP_URL: 'smtp://mailbox.invalid',
      MAIL_FROM: 'quipu@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      LOG_LEVEL: 'warn',
      ...env,
      ...model?.env,
      DATABASE_URL: env.DATABASE_URL || (await ensureDatabase('quipu_dev')),
      PUBLIC_URL: appUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    });
    const server = await startServer(settings, {
      ...realOutside(settings),
      mailer: printingMailbox,
      shops: localShops,
    });
    const close = async () => {
      await model?.close();
      await server.close();
    };
    return { ...server, close };
  } catch (error) {
    await model?.close();
    console.warn(`On-device workspaces only. ${(error as Error).message}`);
    return null;
  }
}
