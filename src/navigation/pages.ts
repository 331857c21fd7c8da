import { lazy, type ComponentType } from 'react';
import PaywallScreen from '../screens/pro/PaywallScreen';
import type { RouteProps, Routes } from './routes';

/** In a browser, each page's code is fetched when it is first opened. */
function page<Name extends keyof Routes>(
  name: Name,
  path: string,
  load: () => Promise<{ default: ComponentType<RouteProps<Name>> }>,
) {
  return { name, path, screen: lazy(load) as unknown as ComponentType };
}

/** The pages that can be reached before the first workspace exists. */
export const setUpPages = [
  page('SignIn', 'sign-in', () => import('../screens/account/SignInScreen')),
  page(
    'Connect',
    'connect',
    () => import('../screens/workspaces/connect/ConnectScreen'),
  ),
  page(
    'RemoteFolder',
    'connect/folder',
    () => import('../screens/workspaces/connect/RemoteFolderScreen'),
  ),
];

/** The pages of the stack that need a workspace. */
export const pages = [
  page('Search', 'search', () => import('../screens/search/FindScreen')),
  page('Replace', 'replace', () => import('../screens/replace/ReplaceScreen')),
  page('Audit', 'audit', () => import('../screens/audit/AuditScreen')),
  page('Tags', 'tags', () => import('../screens/tags/TagsScreen')),
  page('Import', 'import', () => import('../screens/transfer/ImportScreen')),
  // Comes with the app, so that a free user's tap on AI makes no request at all.
  page('Paywall', 'pro', () => Promise.resolve({ default: PaywallScreen })),
  page(
    'Workspaces',
    'settings/workspaces',
    () => import('../screens/workspaces/WorkspacesScreen'),
  ),
  page(
    'NewWorkspace',
    'settings/workspaces/new',
    () => import('../screens/workspaces/NewWorkspaceScreen'),
  ),
  page(
    'Account',
    'settings/account',
    () => import('../screens/account/AccountScreen'),
  ),
  page(
    'Privacy',
    'settings/privacy',
    () => import('../screens/account/PrivacyScreen'),
  ),
  page(
    'Support',
    'settings/support',
    () => import('../screens/pro/SupportScreen'),
  ),
  page(
    'Organize',
    'organize',
    () => import('../screens/suggest/organize/OrganizeScreen'),
  ),
  page(
    'Dictation',
    'settings/dictation',
    () => import('../screens/media/DictationScreen'),
  ),
  page('Trash', 'trash', () => import('../screens/trash/TrashScreen')),
  page(
    'Settings',
    'settings',
    () => import('../screens/settings/PreferencesScreen'),
  ),
];
