import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from './session/sessionSlice';

/** JSON values that stay on this device and are erased with the account, such as a draft. */
export type LocalValues = Readonly<Record<string, unknown>>;

const initialState: LocalValues = {};

const localValuesSlice = createSlice({
  name: 'localValues',
  initialState,
  reducers: {
    localValueSet(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state[action.payload.key] = action.payload.value;
    },
    localValueRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, (_state, { payload }) => payload.workspace?.localValues ?? {});
  },
});

export const { localValueSet, localValueRemoved } = localValuesSlice.actions;
export const localValuesReducer = localValuesSlice.reducer;
