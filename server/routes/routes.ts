import { accountRoutes } from './account';
import { assistRoutes } from './assist';
import { attachmentRoutes } from './attachments';
import { billingRoutes } from './billing';
import { connectionRoutes } from './connections';
import { healthRoutes } from './health';
import { itemRoutes } from './items';
import type { Route } from './route';
import { suggestRoutes } from './suggest';
import { supportRoutes } from './support';
import { workspaceRoutes } from './workspaces';

export const routes: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...assistRoutes,
  ...billingRoutes,
  ...connectionRoutes,
  ...suggestRoutes,
  ...supportRoutes,
  ...workspaceRoutes,
  ...itemRoutes,
  attachmentRoutes,
];
