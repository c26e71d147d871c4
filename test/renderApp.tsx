import {
  CommonActions,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { App } from '../src/App';
import type { AppStore } from '../src/store/startStore';
import { synchronize } from '../src/store/sync/syncActions';
import type { RootStackParamList, RouteName } from '../src/types/navigation';
import { registerCleanUp } from './cleanUp';
import { createFakePlatform, type FakePlatform } from './platform/createFakePlatform';
import { type FakeSchoolContext, type FakeSchoolOptions, startFakeSchool } from './startFakeSchool';
import { TestDevice } from './TestDevice';

// `findBy` and `waitFor` wait for real requests, which are slow on a busy machine.
configure({ asyncUtilTimeout: 5000 });

/** A route's name and parameters, such as `['BookDetail', { bookId }]`. */
type RouteArguments = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[RouteName];

export interface RenderAppOptions extends FakeSchoolOptions {
  /** Opened above Home. */
  route?: RouteArguments;
  /** With false, the app starts on Sign in and `user` holds a member's credentials. */
  isSignedIn?: boolean;
}

export interface RenderedApp extends FakeSchoolContext {
  platform: FakePlatform;
  getStore(): AppStore;
  getCurrentRoute(): { name: string; params?: object } | undefined;
  navigate(...route: RouteArguments): void;
  /** Acts like Android's Back button on the stack. */
  goBack(): void;
  /** Resolves once the outbox has been sent and the fake API's changes have been pulled. */
  synchronize(): Promise<void>;
  /** Switches both the network status and the fake API. */
  setOffline(isOffline: boolean): Promise<void>;
  /** Ends the app and starts it again from what it has stored. */
  restart(): Promise<void>;
}

function getStore(): AppStore {
  return screen.UNSAFE_getByType(Provider).props.store;
}

function getNavigation(): NavigationContainerRef<RootStackParamList> {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
}

function navigate(...[name, params]: RouteArguments): void {
  act(() => getNavigation().dispatch(CommonActions.navigate(name, params)));
}

function synchronizeApp(): Promise<void> {
  return act(() => getStore().dispatch(synchronize()));
}

/** Responses arrive over a real socket at any moment, so they cannot all be inside `act()`. */
function allowUpdatesOutsideAct(): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  registerCleanUp(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true }));
}

async function mountApp(platform: FakePlatform, apiUrl: string): Promise<void> {
  const { unmount } = render(<App platform={platform} apiUrl={apiUrl} />);
  registerCleanUp(unmount);
  await waitFor(() => screen.UNSAFE_getByType(NavigationContainer), { interval: 5 });
  await synchronizeApp();
}

/** Starts the fake API and renders the whole app, signed in as `USER_ID` and synced. */
export async function renderApp({
  route,
  isSignedIn = true,
  ...schoolOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const context = await startFakeSchool(schoolOptions);
  const { api, user } = context;
  const platform = createFakePlatform();
  if (isSignedIn) {
    const device = await TestDevice.start(api.url, platform);
    await device.signIn(user);
    device.stop();
  }
  allowUpdatesOutsideAct();
  await mountApp(platform, api.url);
  if (route) {
    navigate(...route);
  }

  return {
    ...context,
    platform,
    getStore,
    getCurrentRoute: () => getNavigation().getCurrentRoute(),
    navigate,
    goBack: () => act(() => getNavigation().goBack()),
    synchronize: synchronizeApp,
    setOffline(isOffline) {
      api.setOffline(isOffline);
      act(() => platform.network.setConnected(!isOffline));
      return synchronizeApp();
    },
    restart() {
      screen.unmount();
      return mountApp(platform, api.url);
    },
  };
}
