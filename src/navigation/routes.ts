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
