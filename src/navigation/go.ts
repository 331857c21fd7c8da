import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { Spot } from '../editing/protocol';
import type { Routes, ViewName, ViewRoutes } from './routes';

/** The navigator, for the sidebar, the editor pane, sheets and commands, none of which is inside a screen. */
export const pilot = createNavigationContainerRef<Routes>();

/** Opens a page, or returns to it if it is already in the stack. */
export function goTo<Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name],
) {
  pilot.dispatch(CommonActions.navigate(name, params, { pop: true }));
}

export function showView<Name extends ViewName>(
  screen: Name,
  params?: ViewRoutes[Name],
) {
  goTo('Library', { screen, params } as Routes['Library']);
}

export function showNote(id: string, place?: Spot) {
  const top = pilot.getCurrentRoute();
  const open = top?.name === 'Note' && (top.params as Routes['Note']).id === id;
  pilot.dispatch(
    open
      ? CommonActions.setParams({ place })
      : StackActions.push('Note', { id, place }),
  );
}

export function goBack() {
  if (pilot.canGoBack()) pilot.goBack();
}
