import type { RemoteConnection } from '../../../contract/connections';
import i18n from '../../locales/i18n';
import type { WorkspaceLocation } from '../../store/types';
import type { Glyph } from '../../theme/glyphs';

export const REMOTE_KINDS = ['cloud_drive', 'smb'] as const;
export type RemoteKind = (typeof REMOTE_KINDS)[number];

export const kindIcons: Record<WorkspaceLocation['kind'], Glyph> = {
  local: 'hard-drive',
  cloud_drive: 'cloud',
  smb: 'server',
};

export const kindOf = ({ kind }: RemoteConnection): RemoteKind =>
  kind === 'smb' ? kind : 'cloud_drive';

export const remoteName = ({
  kind,
  smbHost,
  smbShare,
}: Pick<RemoteConnection, 'kind' | 'smbHost' | 'smbShare'>) =>
  kind === 'smb'
    ? `${smbHost}/${smbShare}`
    : i18n.t(`workspaces.provider.${kind}`);

/** Where a workspace is kept, such as "Dropbox › Notes › Home". */
export function placeName(location: WorkspaceLocation): string {
  if (location.kind === 'local') return i18n.t('workspaces.kind.local.title');
  const remote = remoteName({ ...location, kind: location.provider ?? 'smb' });
  return [remote, ...(location.remotePath?.split('/') ?? [])]
    .filter(Boolean)
    .join(' › ');
}
