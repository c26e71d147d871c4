import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { RouteName } from '../types/navigation';
import { SchoolStack } from './SchoolStack';
import { SideMenu } from './SideMenu';
import { useNavigationTheme } from './useNavigationTheme';

/** Puts `route` directly above Home, keeping the screens that are already in those positions. */
function buildMenuAction(state: NavigationState, route: RouteName): CommonActions.Action {
  const names: RouteName[] = route === 'Home' ? ['Home'] : ['Home', route];
  const routes = names.map((name, index) =>
    state.routes[index]?.name === name ? state.routes[index] : { name },
  );
  return CommonActions.reset({ ...state, index: routes.length - 1, routes });
}

export function SchoolNavigator(): ReactElement {
  const navigation = useNavigationContainerRef();
  const [routeNames, setRouteNames] = useState(['Home']);
  // A constant element, so that a change of route does not render the whole stack again.
  const stack = useMemo(() => <SchoolStack />, []);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onStateChange={state => setRouteNames(state?.routes.map(route => route.name) ?? [])}
    >
      <SideMenu
        activeRoute={routeNames.at(-1)}
        isEdgeSwipeEnabled={routeNames.length === 1}
        onSelectRoute={route => navigation.dispatch(state => buildMenuAction(state, route))}
      >
        {stack}
      </SideMenu>
    </NavigationContainer>
  );
}
