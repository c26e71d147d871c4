import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from '../session/sessionSlice';

/** File URIs by media id. Not persisted, because a URI lasts for one run of the app. */
const initialState: Readonly<Record<string, string>> = {};

export const coverRequested = createAction<string>('covers/requested');

const coversSlice = createSlice({
  name: 'covers',
  initialState,
  reducers: {
    coverLoaded(state, action: PayloadAction<{ mediaId: string; uri: string }>) {
      state[action.payload.mediaId] = action.payload.uri;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, () => initialState);
  },
});

export const { coverLoaded } = coversSlice.actions;
export const coversReducer = coversSlice.reducer;
