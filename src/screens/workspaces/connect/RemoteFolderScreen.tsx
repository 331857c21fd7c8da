import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { browseFolder } from '../../../../contract/connections';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useOverlay } from '../../../context/OverlayContext';
import { explain } from '../../../locales/explain';
import { goBack } from '../../../navigation/go';
import type { RouteProps } from '../../../navigation/routes';
import { LIMITS } from '../../../notes/limits';
import { nameKey, safeName } from '../../../notes/names';
import { joinPath } from '../../../notes/paths';
import { typedName } from '../../../store/typedName';
import { useStyles, type Look } from '../../../theme/look';
import { radius, space } from '../../../theme/tokens';
import { collation } from '../../../utils/collate';
import { shortened } from '../../../utils/shortened';
import { remoteName } from '../places';
import { useAccountQuery, useConnections, useSignedIn } from '../queries';
import FolderList from './FolderList';
import FolderTrail from './FolderTrail';
import { usePlacing } from './usePlacing';

export default function RemoteFolderScreen({
  route,
}: RouteProps<'RemoteFolder'>) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { confirm, prompt } = useOverlay();
  const { name, makeFolder, placing } = usePlacing(route.params);
  const id = route.params?.connectionId;
  const connection = useConnections().data?.connections.find(
    each => each.id === id,
  );
  const [path, setPath] = useState('');
  const query = useAccountQuery(['folder', id, path], async call => {
    const found = await call(browseFolder, { params: { id }, query: { path } });
    return { ...found, folders: found.folders.sort(collation()) };
  });
  const { folders = [], notes = 0 } = query.data ?? {};

  // The screen before this one asks the user to sign in.
  const signedIn = useSignedIn();
  useEffect(() => {
    if (!signedIn) goBack();
  }, [signedIn]);

  const ownFolder = safeName(name);
  const offersOwn =
    !path && !folders.some(each => nameKey(each) === nameKey(ownFolder));
  const busy = placing.isPending || placing.isSuccess;

  function enter(folder: string) {
    if (busy) return;
    placing.reset();
    setPath(folder);
  }

  const askForFolder = () =>
    void prompt({
      title: t('workspaces.folder.new'),
      label: t('workspaces.folder.name'),
      confirm: t('common.create'),
      async submit(typed) {
        const folder = joinPath(
          path,
          safeName(typedName(typed, LIMITS.folderNameLength)),
        );
        await makeFolder(folder);
        enter(folder);
      },
    });

  const wholeRemote =
    connection &&
    t('workspaces.folder.useTop', { name: remoteName(connection) });
  async function takeWholeRemote(title: string) {
    const message = t('workspaces.folder.useTopWhy');
    if (await confirm({ title, message, confirm: t('workspaces.continue') })) {
      placing.mutate({ folder: '' });
    }
  }

  function advice() {
    if (!path) return t(`workspaces.folder.${offersOwn ? 'atTop' : 'openOne'}`);
    if (notes > 0) return t('workspaces.folder.holds', { count: notes });
    return t(`workspaces.folder.${folders.length > 0 ? 'adopts' : 'fresh'}`);
  }

  return (
    <Screen
      scroll={false}
      title={t('workspaces.folder.title')}
      actions={
        <IconButton
          icon="folder-plus"
          label={t('workspaces.folder.new')}
          disabled={!query.data}
          onPress={askForFolder}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.page}>
        {connection && (
          <FolderTrail connection={connection} path={path} onPick={enter} />
        )}
        <View style={styles.card}>
          <FolderList
            key={path}
            connection={connection}
            query={query}
            onPick={folder => enter(joinPath(path, folder))}
          />
        </View>
        <View style={styles.footer}>
          {placing.error && (
            <Banner kind="error" message={explain(placing.error)} />
          )}
          <Text variant="caption" color="muted" style={styles.advice}>
            {query.data ? advice() : ' '}
          </Text>
          <Button
            label={
              offersOwn
                ? t('workspaces.folder.useNew', { name: shortened(ownFolder) })
                : t('workspaces.folder.use')
            }
            busy={busy}
            disabled={!query.data || !(path || offersOwn)}
            onPress={() =>
              placing.mutate({ folder: path || ownFolder, make: offersOwn })
            }
          />
          {!path && wholeRemote ? (
            <Button
              kind="text"
              label={wholeRemote}
              disabled={busy || !query.data}
              onPress={() => void takeWholeRemote(wholeRemote)}
            />
          ) : null}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    // With large text or on its side, a phone has no height for all of it, and the page scrolls too.
    page: { flexGrow: 1 },
    card: {
      flexGrow: 1,
      height: 160,
      maxHeight: 640,
      overflow: 'hidden',
      marginHorizontal: space.md,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    footer: { gap: space.sm, padding: space.md },
    advice: { textAlign: 'center' },
  });
