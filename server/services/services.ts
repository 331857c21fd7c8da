import type { FastifyBaseLogger } from 'fastify';
import type { Shares } from '../connectors/smb/share';
import { smbclientShares } from '../connectors/smb/smbclient';
import type { Db } from '../db/database';
import { hasApple } from '../settings/billing';
import { hasBucket } from '../settings/media';
import type { ServerSettings } from '../settings/settings';
import { appStore } from './billing/appStore';
import { googlePlay } from './billing/googlePlay';
import type { Shops } from './billing/shop';
import { smtpMailer, type Mailer } from './mail';
import type { MediaStorage } from './mediaStorage';
import { connectModel, type Model } from './model';
import { s3Storage } from './s3';

/** Everything beyond the database that the server talks to. An entry point hands it in. */
export interface Outside {
  mailer: Mailer;
  /** Null where the operator has set none up. */
  media: MediaStorage | null;
  model: Model;
  shares: Shares;
  shops: Shops;
}

/** The real clients. None of them connects before it is used. */
export const realOutside = (settings: ServerSettings): Outside => ({
  mailer: smtpMailer(settings),
  media: hasBucket(settings) ? s3Storage(settings) : null,
  model: connectModel(settings),
  shares: smbclientShares(settings),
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
  log: FastifyBaseLogger;
}
