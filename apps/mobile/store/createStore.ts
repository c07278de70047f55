import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/device';
import { accountLinkSlice } from './accountLinkSlice';
import { api } from './api';
import { appLockSlice } from './appLockSlice';
import { clockSlice } from './clockSlice';
import { connectivitySlice } from './connectivitySlice';
import { doorSlice } from './doorSlice';
import { persistInstallationState, restoreInstallationState } from './installationState';
import { persistOfflineQueries } from './offlineQueries';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { clearSessionData } from './sessionThunks';
import { createStoreDependencies, type StoreDependencies } from './storeDependencies';

const rootReducer = combineSlices(
  accountLinkSlice,
  api,
  appLockSlice,
  clockSlice,
  connectivitySlice,
  doorSlice,
  pendingLinkSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(services: Services): AppStore {
  const dependencies = createStoreDependencies(services);

  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => dispatch(clearSessionData()),
  });

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every cached list on every action.
        immutableCheck: { ignoredPaths: [api.reducerPath] },
        serializableCheck: { ignoredPaths: [api.reducerPath] },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which would delay the writes to the cache.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  restoreInstallationState(store, dependencies.storage.installation);
  persistInstallationState(store, dependencies.storage.installation);
  store.dispatch(persistOfflineQueries(store));
  return store;
}
