import { z } from 'zod';
import { parseReach } from '../connectors/smb/reach';
import { allOrNone, commaList, webAddress } from './read';

const MICROSOFT_LOGIN = 'https://login.microsoftonline.com/common/oauth2/v2.0';

const optional = z.string().optional();

const reach = z.string().transform((entry, context) => {
  const rule = parseReach(entry);
  if (!rule) context.addIssue('must list addresses, CIDR ranges or host names');
  return rule ?? z.NEVER;
});

export const remoteSettings = z
  .object({
    GOOGLE_DRIVE_CLIENT_ID: optional,
    GOOGLE_DRIVE_CLIENT_SECRET: optional,
    GOOGLE_DRIVE_SCOPE: z.enum(['drive.file', 'drive']).default('drive.file'),
    GOOGLE_DRIVE_AUTHORIZE_URL: webAddress.default(
      'https://accounts.google.com/o/oauth2/v2/auth',
    ),
    GOOGLE_DRIVE_TOKEN_URL: webAddress.default(
      'https://oauth2.googleapis.com/token',
    ),
    GOOGLE_DRIVE_REVOKE_URL: webAddress.default(
      'https://oauth2.googleapis.com/revoke',
    ),
    GOOGLE_DRIVE_API_URL: webAddress.default('https://www.googleapis.com'),

    DROPBOX_CLIENT_ID: optional,
    DROPBOX_CLIENT_SECRET: optional,
    DROPBOX_AUTHORIZE_URL: webAddress.default(
      'https://www.dropbox.com/oauth2/authorize',
    ),
    DROPBOX_TOKEN_URL: webAddress.default(
      'https://api.dropboxapi.com/oauth2/token',
    ),
    DROPBOX_API_URL: webAddress.default('https://api.dropboxapi.com'),
    DROPBOX_CONTENT_URL: webAddress.default('https://content.dropboxapi.com'),

    ONEDRIVE_CLIENT_ID: optional,
    ONEDRIVE_CLIENT_SECRET: optional,
    ONEDRIVE_AUTHORIZE_URL: webAddress.default(`${MICROSOFT_LOGIN}/authorize`),
    ONEDRIVE_TOKEN_URL: webAddress.default(`${MICROSOFT_LOGIN}/token`),
    ONEDRIVE_API_URL: webAddress.default('https://graph.microsoft.com/v1.0'),

    SMB_ALLOWED_HOSTS: commaList(reach).default([]),
    SMB_PROTECTION: z.enum(['sign', 'encrypt']).default('sign'),

    REMOTE_TIMEOUT_SECONDS: z.coerce.number().positive().max(80).default(20),
  })
  .superRefine(
    allOrNone('GOOGLE_DRIVE_CLIENT_ID', 'GOOGLE_DRIVE_CLIENT_SECRET'),
  )
  .superRefine(allOrNone('DROPBOX_CLIENT_ID', 'DROPBOX_CLIENT_SECRET'))
  .superRefine(allOrNone('ONEDRIVE_CLIENT_ID', 'ONEDRIVE_CLIENT_SECRET'));

export type RemoteSettings = z.infer<typeof remoteSettings>;
