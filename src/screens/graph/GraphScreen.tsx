import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import ViewBar from '../../components/ViewBar';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useNewNote } from '../../hooks/useNewNote';
import type { ViewRoutes } from '../../navigation/routes';
import GraphView from './GraphView';
import LayoutProgress from './LayoutProgress';
import { useAtlas } from './useAtlas';
import { useMatching } from './useGraphOptions';

interface Props {
  route: { params: ViewRoutes['Graph'] };
  navigation: { setParams: (params: ViewRoutes['Graph']) => void };
}

function WorkspaceGraph({ route, navigation }: Props) {
  const { t } = useTranslation();
  const newNote = useNewNote();
  const keeper = useAtlas();
  const matching = useMatching();
  const atlas = keeper.query.data;

  if (atlas && atlas.graph.size > 0 && matching.data) {
    return (
      <GraphView
        atlas={atlas}
        keeper={keeper}
        matching={matching.data}
        focusId={route.params?.focus}
        onFocused={() => navigation.setParams({ focus: undefined })}
      />
    );
  }
  const failed = [keeper.query, matching].find(query => query.error);
  return (
    <View style={styles.fill}>
      <ViewBar title={t('graph.title')} />
      {failed ? (
        <Pending query={failed} />
      ) : atlas?.graph.size === 0 ? (
        <EmptyState
          icon="waypoints"
          title={t('graph.empty.title')}
          message={t('graph.empty.message')}
        >
          <Button
            icon="pen-line"
            label={t('library.empty.write')}
            onPress={() => newNote()}
          />
        </EmptyState>
      ) : (
        <View style={[styles.fill, styles.centred]}>
          <LayoutProgress
            keeper={keeper}
            label={t('graph.drawing')}
            before={<Pending />}
          />
        </View>
      )}
    </View>
  );
}

export default function GraphScreen(props: Props) {
  return <WorkspaceGraph key={useWorkspace().id} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { justifyContent: 'center', padding: 12 },
});
