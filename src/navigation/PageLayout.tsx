import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../context/layout';
import type { TabRoutes } from '../screens/routes';
import { MainNavigationBar } from './MainNavigationBar';
import { renderRouteBoundary } from './RouteBoundary';

function PageRail() {
  const navigation = useNavigation();
  const selectedTab = useNavigationState(
    ({ routes: [tabsRoute] }) => tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
  );

  // Two state changes, because a single one would replace the previous tab's browser history entry.
  function openTab(screen: keyof TabRoutes): void {
    navigation.dispatch(StackActions.popToTop());
    requestAnimationFrame(() => navigation.navigate('Tabs', { screen }, { pop: true }));
  }

  return <MainNavigationBar selectedTab={selectedTab ?? 'Dashboard'} onSelect={openTab} />;
}

function PageLayout({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View style={styles.row}>
      {isWide && <PageRail />}
      <View style={styles.page}>{children}</View>
    </View>
  );
}

/** The `screenLayout` of pushed pages, which cover the tab navigator and therefore its side rail. */
export function renderPageLayout(props: { children: ReactNode }) {
  return <PageLayout>{renderRouteBoundary(props)}</PageLayout>;
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, page: { flex: 1 } });
