import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedPage } from '../../services/syncRequests';
import { accountChanged } from '../session/sessionSlice';

interface SyncState {
  isNetworkConnected: boolean;
  /** Consecutive failed attempts, and the error code of the last one. */
  failureCount: number;
  errorCode: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: SyncState = {
  isNetworkConnected: true,
  failureCount: 0,
  errorCode: null,
  clockOffsetMs: 0,
};

/** `onSettled` is called when the attempt that covers this request has ended, however it ended. */
export const syncRequested = createAction<{ onSettled(): void } | undefined>('sync/requested');
export const cursorExpired = createAction('sync/cursorExpired');

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
    pagePulled(state, action: PayloadAction<{ page: FeedPage; receivedAt: number }>) {
      const { page, receivedAt } = action.payload;
      // Too low by the response's travel time, so a corrected time is never in the future.
      state.clockOffsetMs = Date.parse(page.serverTime) - receivedAt;
    },
    syncSucceeded(state) {
      state.failureCount = 0;
      state.errorCode = null;
    },
    syncFailed(state, action: PayloadAction<string>) {
      state.failureCount += 1;
      state.errorCode = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, ({ isNetworkConnected }) => ({
      ...initialState,
      isNetworkConnected,
    }));
  },
});

export const { networkChanged, pagePulled, syncSucceeded, syncFailed } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
