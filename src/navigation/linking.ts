import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { pages, setUpPages } from './pages';
import type { Routes } from './routes';
import { views } from './views';

const pathsOf = (routes: { name: string; path: string }[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Parameters that are not text, and mean nothing after a reload. */
const PASSING = /(?<=[?&])(place|noteIds)=[^&]*&?/g;

const lasting = (path: string) =>
  path.replace(PASSING, '').replace(/[?&]$/, '');

/** `quipu://` links on a phone, and the address bar in a browser. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['quipu://'],
  config: {
    initialRouteName: 'Library',
    screens: {
      Onboarding: 'welcome',
      Library: { screens: pathsOf(views) },
      Note: 'note/:id',
      ...pathsOf([...pages, ...setUpPages]),
    },
  },
  getPathFromState: (state, config) => lasting(getPathFromState(state, config)),
  getStateFromPath: (path, config) => getStateFromPath(lasting(path), config),
};
