import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../screens/routes';

/** Addresses for the browser and for daynotch:// links. A link opens a screen and never writes. */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['daynotch://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Log: 'log',
          Calendar: 'calendar',
          Charts: 'charts',
          Settings: 'settings',
        },
      },
      Parameters: 'parameters',
      ParameterCreate: 'parameters/new',
      ParameterDetail: 'parameters/:parameterId',
      ParameterEdit: 'parameters/:parameterId/edit',
      Entry: 'parameters/:parameterId/entry',
      GroupsAndTags: 'groups',
      GroupEntry: 'groups/:groupId/entry',
      Goals: 'goals',
      Reminders: 'reminders',
      Widgets: 'widgets',
      Privacy: 'privacy',
      Search: 'search',
      Overview: 'overview',
      Report: 'report',
      Insights: 'insights',
      SpreadsheetImport: 'import',
      Upgrade: 'upgrade',
      NotFound: '*',
    },
  },
};
