import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemeMode = 'light' | 'dark' | 'system';

/** Choices that belong to the device and outlive a sign-out. */
export interface Preferences {
  themeMode: ThemeMode;
}

export const DEFAULT_PREFERENCES: Preferences = { themeMode: 'system' };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    themeModeChosen(state, action: PayloadAction<ThemeMode>) {
      state.themeMode = action.payload;
    },
  },
});

export const { themeModeChosen } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
