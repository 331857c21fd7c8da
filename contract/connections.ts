import { z } from 'zod';
import { done, endpoint } from './endpoint';

/** Google Drive, Dropbox and OneDrive. */
export const provider = z.enum(['drive_a', 'drive_b', 'drive_c']);
export type Provider = z.infer<typeof provider>;

/** A drive or a share that an account has connected. Its tokens or password never leave the server. */
export const remoteConnection = z.object({
  id: z.uuid(),
  kind: z.enum([...provider.options, 'smb']),
  /** Who is signed in there, where the remote tells. */
  user: z.string().nullable(),
  smbHost: z.string().nullable(),
  smbShare: z.string().nullable(),
  /** The remote no longer lets the server in. Reconnect mends it. */
  lapsed: z.boolean(),
});
export type RemoteConnection = z.infer<typeof remoteConnection>;

/** A name or an address, with a port where it is not 445. An IPv6 address is in brackets. */
export const SMB_HOST =
  /^(\w[\w.-]{0,252}|\[[\da-f:.]{2,45}\])(?::(\d{1,5}))?$/i;

export const shareLogin = z.object({
  host: z.string().trim().toLowerCase().regex(SMB_HOST),
  share: z
    .string()
    .trim()
    .regex(/^[^\p{Cc}"*?<>:/\\|%;]{1,80}$/u),
  // To smbclient, `%` in a user's name begins the password.
  user: z
    .string()
    .trim()
    .regex(/^[^\p{Cc}"%]{1,256}$/u),
  password: z.string().regex(/^\P{Cc}{1,256}$/u),
});
export type ShareLogin = z.infer<typeof shareLogin>;

const folderName = z
  .string()
  .regex(/^[^\p{Cc}/]{1,255}$/u)
  .refine(name => name !== '.' && name !== '..');

/** From the top of a drive or share, with `/` between the names. The top itself is ''. */
export const remoteFolder = z
  .string()
  .max(1000)
  .refine(
    path =>
      !path ||
      path.split('/').every(name => folderName.safeParse(name).success),
  );

/** The path at which a drive's answer comes back to the app: under `quipu://` on a phone, and its own site in a browser. */
export const CONSENT_PATH = 'connected';

/** A slow drive or a NAS that is waking up needs longer than the usual wait. */
const timeoutMs = 90_000;
const params = z.object({ id: z.uuid() });
/** The connection to mend. Without it, the same drive account or share connected again is mended all the same. */
const reconnects = z.uuid().optional();

export const listConnections = endpoint({
  method: 'GET',
  path: '/connections',
  summary: "What this server can connect to, and the account's connections",
  access: 'account',
  reply: z.object({
    drives: z.array(
      z.object({
        provider,
        /** Quipu sees only what it has put there itself. */
        ownFilesOnly: z.boolean(),
      }),
    ),
    shares: z.boolean(),
    connections: z.array(remoteConnection),
  }),
});

export const beginConsent = endpoint({
  method: 'POST',
  path: '/connections/consents',
  summary: "Get the address of a drive's consent page",
  access: 'account',
  body: z.object({
    provider,
    reconnects,
    /** The site of the web app that asks. A phone has none. */
    site: z.string().max(300).optional(),
  }),
  reply: z.object({ url: z.string().regex(/^https?:\/\//), state: z.string() }),
});

export const connectDrive = endpoint({
  method: 'POST',
  path: '/connections/drives',
  summary: 'Finish a consent, from the session that began it',
  access: 'account',
  body: z.object({ state: z.string().max(100), code: z.string().max(4000) }),
  reply: remoteConnection,
  timeoutMs,
});

export const connectShare = endpoint({
  method: 'POST',
  path: '/connections/shares',
  summary: 'Sign in to an SMB share, and keep the password if that works',
  access: 'account',
  body: shareLogin.extend({ reconnects }),
  reply: remoteConnection,
  timeoutMs,
});

export const disconnect = endpoint({
  method: 'DELETE',
  path: '/connections/:id',
  summary: "Revoke and erase a connection's tokens or password",
  access: 'account',
  params,
  reply: done,
  timeoutMs,
});

export const browseFolder = endpoint({
  method: 'GET',
  path: '/connections/:id/folders',
  summary: 'List the folders in a folder, and count its notes',
  access: 'account',
  params,
  query: z.object({ path: remoteFolder }),
  reply: z.object({ folders: z.array(z.string()), notes: z.number() }),
  timeoutMs,
});

export const makeRemoteFolder = endpoint({
  method: 'POST',
  path: '/connections/:id/folders',
  summary: 'Make a folder, unless it is there',
  access: 'account',
  params,
  body: z.object({ path: remoteFolder }),
  reply: done,
  timeoutMs,
});
