import { combineReducers } from '@reduxjs/toolkit';
import { localValuesReducer } from './localValuesSlice';
import { outboxReducer } from './outbox/outboxSlice';
import { preferencesReducer } from './preferencesSlice';
import { cacheReducer } from './records/cacheReducer';
import { sessionReducer } from './session/sessionSlice';
import { syncReducer } from './sync/syncSlice';
import { coversReducer } from './uploads/coversSlice';

export const rootReducer = combineReducers({
  cache: cacheReducer,
  covers: coversReducer,
  localValues: localValuesReducer,
  outbox: outboxReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  sync: syncReducer,
});
