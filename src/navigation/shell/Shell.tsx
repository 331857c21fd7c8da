import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LongChangeDialog from '../../components/overlay/LongChangeDialog';
import { DrawerContext } from '../../context/DrawerContext';
import { useWorkspaceIfAny } from '../../context/WorkspaceContext';
import SyncCommand from '../../screens/sync/SyncCommand';
import { useSize } from '../../theme/size';
import type { Routes, ViewName } from '../routes';
import AppCommands from './AppCommands';
import Drawer from './Drawer';
import Panes from './Panes';
import Rail from './Rail';
import Sidebar from './Sidebar';

interface Props {
  state: NavigationState;
  children: ReactNode;
}

/** What stands around the stack at each size: the sidebar or the rail, the list pane and the editor. */
export default function Shell({ state, children }: Props) {
  const ws = useWorkspaceIfAny();
  const size = useSize();
  const insets = useSafeAreaInsets();
  const [drawerOpen, setDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setDrawerOpen(true), []);
  const closeDrawer = useCallback(() => setDrawerOpen(false), []);

  const top = state.routes[state.index];
  const note = top.name === 'Note' ? (top.params as Routes['Note']) : null;
  const inLibrary = top.name === 'Library' || note !== null;
  const here = (
    inLibrary ? (getFocusedRouteNameFromRoute(top) ?? 'List') : top.name
  ) as ViewName | keyof Routes;

  return (
    <DrawerContext value={openDrawer}>
      {ws && <AppCommands />}
      <View
        style={[
          styles.row,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {ws && size === 'desktop' && <Sidebar here={here} />}
        {ws && size === 'tablet' && <Rail here={here} />}
        <View role="main" tabIndex={-1} style={styles.main}>
          {children}
          {ws && <Panes key={ws.id} note={note} listed={here === 'List'} />}
        </View>
      </View>
      {ws && <SyncCommand />}
      <LongChangeDialog />
      {ws && drawerOpen && size !== 'desktop' && (
        <Drawer onClose={closeDrawer}>
          <Sidebar here={here} onLeave={closeDrawer} />
        </Drawer>
      )}
    </DrawerContext>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
