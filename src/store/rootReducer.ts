import { combineReducers } from '@reduxjs/toolkit';
import { localValuesReducer } from './localValuesSlice';
import { outboxReducer } from './outbox/outboxSlice';
import { preferencesReducer } from './preferencesSlice';
import { cacheReducer } from './records/cacheReducer';
import { sessionReducer } from './session/sessionSlice';
import { syncReducer } from './sync/syncSlice';

export const rootReducer = combineReducers({
  cache: cacheReducer,
  localValues: localValuesReducer,
  outbox: outboxReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  sync: syncReducer,
});
