import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { Spot } from '../editing/protocol';

export type ViewRoutes = {
  List: undefined;
  Calendar: undefined;
  Board: undefined;
  Table: undefined;
  Graph: { focus?: string } | undefined;
};

export type ViewName = keyof ViewRoutes;

/** What is to be put on a drive or share: a new workspace of this name, or the one with this id. */
type Placed = { name?: string; moves?: string };

export type Routes = {
  Onboarding: undefined;
  Library: NavigatorScreenParams<ViewRoutes> | undefined;
  Note: { id: string; place?: Spot };
  Search: { query?: string } | undefined;
  Replace: { noteId?: string } | undefined;
  Audit: undefined;
  Tags: undefined;
  Organize: { noteIds?: string[] } | undefined;
  Import: undefined;
  Trash: undefined;
  Workspaces: { mend?: string } | undefined;
  NewWorkspace: undefined;
  Connect: Placed & { kind: 'cloud_drive' | 'smb' };
  RemoteFolder: Placed & { connectionId: string };
  Settings: undefined;
  Dictation: undefined;
  SignIn: undefined;
  Account: undefined;
  Paywall: undefined;
  Support: undefined;
  Privacy: undefined;
};

export interface RouteProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
