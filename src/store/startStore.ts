import { configureStore, type Action, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createApiClient, type ApiClient } from '../services/apiClient';
import { loadPreferences } from './persistence/deviceStorage';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { rootReducer } from './rootReducer';
import { rootSaga } from './rootSaga';
import { handleAccessLost, restoreSession } from './session/sessionLifecycle';
import { networkChanged, syncRequested } from './sync/syncSlice';
import type { AppDispatch, RootState, StorePlatform, StoreServices } from './types';

export type AppStore = Store<RootState, Action> & { dispatch: AppDispatch };

export interface RunningStore {
  store: AppStore;
  api: ApiClient;
  /** Ends the sagas and the subscriptions. */
  stop(): void;
}

/** Creates the store, restores the last session from the device and starts syncing. */
export async function startStore(platform: StorePlatform, apiUrl: string): Promise<RunningStore> {
  const storage = await platform.openStorage();
  const api = createApiClient(apiUrl, code => {
    store
      .dispatch(handleAccessLost(code))
      .catch((error: unknown) => platform.crashReporter.recordError(error, 'access_lost'));
  });
  const services: StoreServices = { api, platform, storage };

  const sagaMiddleware = createSagaMiddleware();
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: loadPreferences(storage) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware, createPersistenceMiddleware(storage)),
  });
  const rootTask = sagaMiddleware.run(rootSaga, services, store.dispatch);

  const unsubscribers = [
    platform.network.subscribe(isConnected => store.dispatch(networkChanged(isConnected))),
    platform.appLifecycle.subscribeToForeground(() => store.dispatch(syncRequested())),
  ];
  const stop = (): void => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    rootTask.cancel();
  };
  try {
    await store.dispatch(restoreSession());
  } catch (error) {
    stop();
    throw error;
  }
  return { store, api, stop };
}
