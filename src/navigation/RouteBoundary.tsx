import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SheetActiveContext } from '../components/sheets/SheetHost';
import { ScreenVisibleContext } from '../context/useLiveQuery';
import type { SheetRoutes } from '../screens/routes';

const SHEET_ROUTE_NAMES: string[] = [
  'Entry',
  'GroupEntry',
  'Upgrade',
] satisfies (keyof SheetRoutes)[];

/** True for the focused route of its navigator, and for one that only sheets cover. */
function useIsUncovered(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index: focusedIndex }) => {
    const routeIndex = routes.findIndex(route => route.key === key);
    const coveringRoutes = routes.slice(routeIndex + 1, focusedIndex + 1);
    return (
      routeIndex <= focusedIndex &&
      coveringRoutes.every(route => SHEET_ROUTE_NAMES.includes(route.name))
    );
  });
}

function RouteBoundary({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isParentVisible = useContext(ScreenVisibleContext);
  const isUncovered = useIsUncovered();
  return (
    <ScreenVisibleContext value={isFocused || (isParentVisible && isUncovered)}>
      <SheetActiveContext value={isFocused}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </SheetActiveContext>
    </ScreenVisibleContext>
  );
}

/** The `screenLayout` of both navigators. */
export function renderRouteBoundary({ children }: { children: ReactNode }) {
  return <RouteBoundary>{children}</RouteBoundary>;
}
