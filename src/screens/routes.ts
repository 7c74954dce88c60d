import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { IsoDate, ProFeature } from '../types';

// Params also arrive from links, so every value is a string and each screen validates its own.

export type TabRoutes = {
  Dashboard: undefined;
  Log: undefined;
  Calendar: undefined;
  Charts: undefined;
  Settings: undefined;
};

type PageRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ParameterDetail: { parameterId: string; period?: string; date?: IsoDate; endDate?: IsoDate };
  ParameterCreate: { starter?: string } | undefined;
  ParameterEdit: { parameterId: string };
  Parameters: undefined;
  GroupsAndTags: undefined;
  /** `parameterId` opens the editor of a new goal for that parameter. */
  Goals: { parameterId?: string } | undefined;
  /** `parameterId` opens the editor of a new reminder for that parameter. */
  Reminders: { parameterId?: string } | undefined;
  Widgets: undefined;
  Privacy: undefined;
  Search: undefined;
  Overview: undefined;
  Report: { parameterId?: string } | undefined;
  Insights: { parameterId?: string } | undefined;
  SpreadsheetImport: undefined;
  NotFound: undefined;
};

export type SheetRoutes = {
  /** `entryId` edits a stored entry; `date` is the day of a new one. */
  Entry: { parameterId: string; entryId?: string; date?: IsoDate };
  GroupEntry: { groupId: string; date?: IsoDate };
  Upgrade: { feature?: ProFeature } | undefined;
};

export type RootRoutes = PageRoutes & SheetRoutes;

export interface RouteProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
