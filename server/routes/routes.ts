import { accountRoutes } from './account';
import { billingRoutes } from './billing';
import { connectionRoutes } from './connections';
import { healthRoutes } from './health';
import type { Route } from './route';
import { suggestRoutes } from './suggest';
import { supportRoutes } from './support';

export const routes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...connectionRoutes,
  ...suggestRoutes,
  ...supportRoutes,
];
