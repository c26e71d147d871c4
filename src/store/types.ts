import type { Action, ThunkAction, ThunkDispatch } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../platform/KeyValueStorage';
import type { Platform } from '../platform/Platform';
import type { ApiClient } from '../services/apiClient';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The capabilities that the store uses; none of them needs React. */
export type StorePlatform = Pick<
  Platform,
  'appLifecycle' | 'crashReporter' | 'files' | 'network' | 'openStorage' | 'tokenStorage'
>;

/** What thunks and sagas receive instead of importing a singleton. */
export interface StoreServices {
  api: ApiClient;
  platform: StorePlatform;
  storage: KeyValueStorage;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, Action>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, Action>;
