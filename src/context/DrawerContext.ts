import { requiredContext } from './required';

/** Opens the drawer that holds folders and tags on a narrow screen. */
export const [DrawerContext, useOpenDrawer] =
  requiredContext<() => void>('Drawer');
