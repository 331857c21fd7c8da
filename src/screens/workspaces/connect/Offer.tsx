import { useTranslation } from 'react-i18next';
import type { RemoteConnection } from '../../../../contract/connections';
import { serverName } from '../../../api/serverAddress';
import Banner from '../../../components/Banner';
import Icon from '../../../components/Icon';
import Pending from '../../../components/Pending';
import Section from '../../../components/Section';
import { useAccount } from '../../../context/AccountContext';
import { goTo } from '../../../navigation/go';
import type { Routes } from '../../../navigation/routes';
import AccountWorkspaces from '../AccountWorkspaces';
import { kindOf } from '../places';
import { useConnections } from '../queries';
import ConnectionRow from './ConnectionRow';
import DriveChoices from './DriveChoices';
import ShareForm from './ShareForm';
import { useReconnect } from './useReconnect';

/** The drives or shares that the account has, and the way to add one that the server offers. */
export default function Offer({ kind, name, moves }: Routes['Connect']) {
  const { t } = useTranslation();
  const server = serverName(useAccount().server ?? '');
  const query = useConnections();
  const { reconnect } = useReconnect();
  if (!query.data) return <Pending query={query} />;

  const { drives, shares, connections } = query.data;
  const offered = (each: RemoteConnection) =>
    each.kind === 'smb'
      ? shares
      : drives.some(({ provider }) => provider === each.kind);
  const known = connections.filter(
    each => kindOf(each) === kind && offered(each),
  );
  const proceed = ({ id }: RemoteConnection) =>
    goTo('RemoteFolder', { connectionId: id, name, moves });

  return (
    <>
      {!moves && <AccountWorkspaces />}
      {known.length > 0 && (
        <Section title={t('workspaces.connect.connected')}>
          {known.map(each => (
            <ConnectionRow
              key={each.id}
              strong
              connection={each}
              trailing={<Icon name="chevron-right" size={18} color="muted" />}
              onPress={() =>
                each.lapsed
                  ? reconnect(each, () => proceed(each))
                  : proceed(each)
              }
            />
          ))}
        </Section>
      )}
      {kind === 'smb' && shares ? (
        <Section padded title={t('workspaces.connect.newShare')}>
          <ShareForm onConnected={proceed} />
        </Section>
      ) : kind !== 'smb' && drives.length > 0 ? (
        <DriveChoices drives={drives} onConnected={proceed} />
      ) : (
        <Banner
          kind="warning"
          message={t(`workspaces.connect.${kind}.none`, { server })}
        />
      )}
    </>
  );
}
