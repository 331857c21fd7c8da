import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Db } from '../db/database';
import { hasApple } from '../settings/billing';
import type { ServerSettings } from '../settings/settings';
import { appStore } from './billing/appStore';
import { googlePlay } from './billing/googlePlay';
import type { Shops } from './billing/shop';
import { smtpMailer, type Mailer } from './mail';
import { connectModel, type Model } from './model';

/** Everything beyond the database that the server talks to. An entry point hands it in. */
export interface Outside {
  mailer: Mailer;
  model: Model;
  shops: Shops;
}

/** The real clients. None of them connects before it is used. */
export const realOutside = (settings: ServerSettings): Outside => ({
  mailer: smtpMailer(settings),
  model: connectModel(settings),
  shops: {
    appStore: hasApple(settings) ? appStore(settings) : undefined,
    googlePlay:
      settings.GOOGLE_PLAY_KEY_FILE &&
      googlePlay(settings.GOOGLE_PLAY_KEY_FILE, settings.PUBLIC_URL),
  },
});

export interface Services extends Outside {
  settings: ServerSettings;
  db: Db;
  pool: Pool;
  log: FastifyBaseLogger;
}
