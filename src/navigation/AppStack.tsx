import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../context/layout';
import { usePalette } from '../context/theme';
import { EntrySheet } from '../screens/entry/EntrySheet';
import { GoalsPage } from '../screens/goals/GoalsPage';
import { GroupEntrySheet } from '../screens/groupEntry/GroupEntrySheet';
import { GroupsAndTagsPage } from '../screens/groupsAndTags/GroupsAndTagsPage';
import { InsightsPage } from '../screens/insights/InsightsPage';
import { NotFoundPage } from '../screens/notFound/NotFoundPage';
import { OverviewPage } from '../screens/overview/OverviewPage';
import { ParameterDetailPage } from '../screens/parameterDetail/ParameterDetailPage';
import { ParameterCreatePage } from '../screens/parameterEditor/ParameterCreatePage';
import { ParameterEditPage } from '../screens/parameterEditor/ParameterEditPage';
import { ParametersPage } from '../screens/parameters/ParametersPage';
import { PrivacyPage } from '../screens/privacy/PrivacyPage';
import { RemindersPage } from '../screens/reminders/RemindersPage';
import { ReportPage } from '../screens/report/ReportPage';
import type { RootRoutes } from '../screens/routes';
import { SearchPage } from '../screens/search/SearchPage';
import { SpreadsheetImportPage } from '../screens/spreadsheetImport/SpreadsheetImportPage';
import { UpgradeSheet } from '../screens/upgrade/UpgradeSheet';
import { WidgetsPage } from '../screens/widgets/WidgetsPage';
import { MOTION_DURATION_MS } from '../theme';
import { MainTabs } from './MainTabs';
import { renderPageLayout } from './PageLayout';
import { renderRouteBoundary } from './RouteBoundary';
import { overrideStackRouter } from './stackRouter';

const Stack = createNativeStackNavigator<RootRoutes>();

// A contained modal stays inside the navigator's view, below portal sheets and the toast.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: MOTION_DURATION_MS,
};

export function AppStack() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    // The StatusBar component calls an API that does nothing from iOS 27.
    statusBarStyle: usePalette().colorScheme === 'dark' ? 'light' : 'dark',
    // From iOS 26 a swipe anywhere goes back by default, which would take over a drag on a chart.
    fullScreenGestureEnabled: false,
  };
  return (
    <Stack.Navigator
      UNSTABLE_router={overrideStackRouter}
      screenLayout={renderRouteBoundary}
      screenOptions={({ route }) => ({ ...screenOptions, title: t(`screens.${route.name}`) })}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      {/* A slide would move the side rail, which is the same on both screens. */}
      <Stack.Group
        screenLayout={renderPageLayout}
        screenOptions={{ animation: isWide ? 'fade' : 'default' }}
      >
        <Stack.Screen name="ParameterDetail" component={ParameterDetailPage} />
        <Stack.Screen name="ParameterCreate" component={ParameterCreatePage} />
        <Stack.Screen name="ParameterEdit" component={ParameterEditPage} />
        <Stack.Screen name="Parameters" component={ParametersPage} />
        <Stack.Screen name="GroupsAndTags" component={GroupsAndTagsPage} />
        <Stack.Screen name="Goals" component={GoalsPage} />
        <Stack.Screen name="Reminders" component={RemindersPage} />
        <Stack.Screen name="Widgets" component={WidgetsPage} />
        <Stack.Screen name="Privacy" component={PrivacyPage} />
        <Stack.Screen name="Search" component={SearchPage} />
        <Stack.Screen name="Overview" component={OverviewPage} />
        <Stack.Screen name="Report" component={ReportPage} />
        <Stack.Screen name="Insights" component={InsightsPage} />
        <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportPage} />
        <Stack.Screen name="NotFound" component={NotFoundPage} />
      </Stack.Group>
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="Entry" component={EntrySheet} />
        <Stack.Screen name="GroupEntry" component={GroupEntrySheet} />
        <Stack.Screen name="Upgrade" component={UpgradeSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
