import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteWorkspace } from '../../../contract/workspaces';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useOverlay } from '../../context/OverlayContext';
import { useSync } from '../../context/SyncContext';
import { useWorkspaces } from '../../context/WorkspaceContext';
import { explain } from '../../locales/explain';
import { kindIcons, placeName } from './places';
import { useAccountQuery } from './queries';
import { useWorkspaceActions } from './useWorkspaceActions';

/** The account's workspaces that are not on this device yet. */
export default function AccountWorkspaces({ ifNone }: { ifNone?: ReactNode }) {
  const { t } = useTranslation();
  const sync = useSync();
  const { open } = useWorkspaceActions();
  const here = useWorkspaces().map(({ id }) => id);
  const { data, error, refetch } = useAccountQuery(['elsewhere', here], () =>
    sync.elsewhere(),
  );
  const joining = useMutation({
    mutationFn: async (remote: RemoteWorkspace) =>
      open(await sync.join(remote)),
    onError: useOverlay().fail,
  });

  if (error) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner kind="warning" message={explain(error)} action={action} />;
  }
  if (!data?.length) return data && ifNone;
  return (
    <Section title={t('workspaces.account.title')}>
      {data.map(remote => (
        <Row
          key={remote.id}
          strong
          icon={kindIcons[remote.location.kind]}
          title={remote.name}
          detail={placeName(remote.location)}
          trailing={
            <Button
              compact
              kind="tonal"
              icon="download"
              label={t('workspaces.account.add')}
              aria-label={t('workspaces.account.addNamed', {
                name: remote.name,
              })}
              busy={joining.isPending && joining.variables.id === remote.id}
              onPress={() => joining.mutate(remote)}
            />
          }
        />
      ))}
    </Section>
  );
}
