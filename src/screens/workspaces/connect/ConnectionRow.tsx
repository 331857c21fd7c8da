import { useTranslation } from 'react-i18next';
import type { RemoteConnection } from '../../../../contract/connections';
import Row, { type RowProps } from '../../../components/Row';
import { kindIcons, kindOf, remoteName } from '../places';

interface Props extends Partial<RowProps> {
  connection: RemoteConnection;
}

export default function ConnectionRow({ connection, ...row }: Props) {
  const { t } = useTranslation();
  const { lapsed, user } = connection;
  return (
    <Row
      danger={lapsed}
      icon={lapsed ? 'circle-alert' : kindIcons[kindOf(connection)]}
      title={remoteName(connection)}
      detail={[lapsed && t('workspaces.connections.lapsed'), user]
        .filter(Boolean)
        .join(' · ')}
      {...row}
    />
  );
}
