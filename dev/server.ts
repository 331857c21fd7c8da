import type { Mailer } from '../server/services/mail';
import { realOutside } from '../server/services/services';
import { readSettings } from '../server/settings/settings';
import { startServer, type RunningServer } from '../server/start';
import { standingIn, startStandInRemotes } from './remotes/standInRemotes';
import { ensureDatabase } from './serverDatabase';
import { startCannedModel } from './serverModel';
import { localShops } from './serverShop';

const FOLDER = '.cache/remotes';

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
  const remotes = await startStandInRemotes(FOLDER, { lasting: true });
  const standIns = standingIn(remotes, env);
  const closeParts = () => Promise.all([model?.close(), remotes.close()]);
  try {
    const settings = readSettings({
      SECRET_KEY: 'a key for development, known to everyone',
      SMTP_URL: 'smtp://mailbox.invalid',
      MAIL_FROM: 'quipu@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      LOG_LEVEL: 'warn',
      ...standIns.env,
      ...env,
      ...model?.env,
      DATABASE_URL: env.DATABASE_URL || (await ensureDatabase('quipu_dev')),
      PUBLIC_URL: appUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    });
    const server = await startServer(settings, {
      ...realOutside(settings),
      ...standIns.outside,
      mailer: printingMailbox,
      shops: localShops,
    });
    if (standIns.outside.shares) {
      console.log(
        `The stand-in share is ${remotes.sharesFolder}/Notes: any host and user, share Notes, password ${remotes.shares.password}`,
      );
    }
    const close = async () => {
      await closeParts();
      await server.close();
    };
    return { ...server, close };
  } catch (error) {
    await closeParts();
    console.warn(`On-device workspaces only. ${(error as Error).message}`);
    return null;
  }
}
