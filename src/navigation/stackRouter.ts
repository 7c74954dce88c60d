import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

function replacesFocusedParams({ routes, index }: StackState, action: NavigationAction): boolean {
  const { name, params }: { name?: string; params?: object } = action.payload ?? {};
  const focusedRoute = routes[index];
  return (
    action.type === 'NAVIGATE' &&
    name !== 'Tabs' &&
    name === focusedRoute?.name &&
    JSON.stringify(params ?? {}) !== JSON.stringify(focusedRoute?.params ?? {})
  );
}

/**
 * By default, navigating to the focused route with other params reuses its screen. A widget or a
 * notification would then replace what was typed there, so this router pushes a new screen.
 */
export function overrideStackRouter<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(
        state,
        replacesFocusedParams(state, action) ? { ...action, type: 'PUSH' } : action,
        options,
      ),
  };
}
