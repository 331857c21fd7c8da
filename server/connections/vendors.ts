import { z } from 'zod';
import type { Provider } from '../../contract/connections';
import type { Remote } from '../connectors/connector';
import { dropboxConnector } from '../connectors/drives/dropbox';
import { googleDriveConnector } from '../connectors/drives/googleDrive';
import type {
  DriveAccess,
  DriveClient,
  DriveRequest,
} from '../connectors/drives/http';
import { oneDriveConnector } from '../connectors/drives/oneDrive';
import type { SwapJournal } from '../connectors/swaps';
import type { RemoteSettings } from '../settings/remotes';

/** All that differs between the three drives' sign-ins. */
interface Vendor {
  /** What the names of its settings begin with. */
  prefix: 'GOOGLE_DRIVE' | 'DROPBOX' | 'ONEDRIVE';
  /** The scope, and its way of asking for a refresh token. Each makes the user press something, without which a phone's browser won't open an app. */
  consent: Record<string, string>;
  /** Whose drive it is. `granted` is the token endpoint's reply. */
  identify(
    client: DriveClient,
    granted: unknown,
  ): Promise<{ subject: string; user?: string }>;
  revocation?: (refreshToken: string) => DriveRequest;
  connector(
    access: DriveAccess,
    settings: RemoteSettings,
    folder: string,
    journal: SwapJournal,
  ): Remote;
}

const words = z.string().optional();
const googleAbout = z.object({
  user: z.object({ permissionId: z.string(), emailAddress: words }),
});
const dropboxGrant = z.object({ account_id: z.string() });
const microsoftDrive = z.object({
  id: z.string(),
  owner: z
    .object({ user: z.object({ email: words, displayName: words }).optional() })
    .optional(),
});

export const vendors: Record<Provider, (settings: RemoteSettings) => Vendor> = {
  drive_a: settings => ({
    prefix: 'GOOGLE_DRIVE',
    consent: {
      scope: `https://www.googleapis.com/auth/${settings.GOOGLE_DRIVE_SCOPE}`,
      access_type: 'offline',
      prompt: 'select_account consent',
    },
    async identify({ ask }) {
      const url = `${settings.GOOGLE_DRIVE_API_URL}/drive/v3/about`;
      const { user } = await ask(googleAbout, {
        url,
        query: { fields: 'user' },
      });
      return { subject: user.permissionId, user: user.emailAddress };
    },
    revocation: token => ({
      url: settings.GOOGLE_DRIVE_REVOKE_URL,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: Buffer.from(String(new URLSearchParams({ token }))),
      anonymous: true,
    }),
    connector: googleDriveConnector,
  }),

  drive_b: settings => ({
    prefix: 'DROPBOX',
    consent: {
      scope: 'files.metadata.read files.content.read files.content.write',
      token_access_type: 'offline',
      force_reapprove: 'true',
    },
    identify: async (_client, granted) => ({
      subject: (await dropboxGrant.parseAsync(granted)).account_id,
    }),
    revocation: () => ({
      url: `${settings.DROPBOX_API_URL}/2/auth/token/revoke`,
    }),
    connector: dropboxConnector,
  }),

  // Microsoft has no way to revoke one token.
  drive_c: settings => ({
    prefix: 'ONEDRIVE',
    consent: {
      scope: 'Files.ReadWrite offline_access',
      prompt: 'select_account',
    },
    async identify({ ask }) {
      const url = `${settings.ONEDRIVE_API_URL}/me/drive`;
      const { id, owner } = await ask(microsoftDrive, { url });
      return {
        subject: id,
        user: owner?.user?.email ?? owner?.user?.displayName,
      };
    },
    connector: oneDriveConnector,
  }),
};
