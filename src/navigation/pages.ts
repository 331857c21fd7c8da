import { lazy, type ComponentType } from 'react';
import type { RouteProps, Routes } from './routes';

/** In a browser, each page's code is fetched when it is first opened. */
function page<Name extends keyof Routes>(
  name: Name,
  path: string,
  load: () => Promise<{ default: ComponentType<RouteProps<Name>> }>,
) {
  return { name, path, screen: lazy(load) as unknown as ComponentType };
}

/** The pages of the stack that need a workspace. */
export const pages = [
  page('Trash', 'trash', () => import('../screens/trash/TrashScreen')),
  page(
    'Settings',
    'settings',
    () => import('../screens/settings/PreferencesScreen'),
  ),
];
