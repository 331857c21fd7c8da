import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Db } from '../db/database';
import type { ServerSettings } from '../settings/settings';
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
  shops: {},
});

export interface Services extends Outside {
  settings: ServerSettings;
  db: Db;
  pool: Pool;
  log: FastifyBaseLogger;
}
