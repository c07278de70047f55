import type { JsonStorage } from '../services/storage/jsonStorage';
import { clockOffsetMeasured } from './clockSlice';
import type { AppStore, RootState } from './createStore';
import { observeState } from './observeState';
import { type Preferences, preferencesChanged } from './preferencesSlice';

const PERSISTED_VALUES: Record<string, (state: RootState) => unknown> = {
  clockOffsetMs: (state) => state.clock.offsetMs,
  preferences: (state) => state.preferences,
  user: (state) => state.session.user,
};

/** `restoreSession` restores the user, because it also needs the secure store. */
export function restoreInstallationState(store: AppStore, storage: JsonStorage): void {
  store.dispatch(clockOffsetMeasured(Number(storage.read('clockOffsetMs') ?? 0)));
  store.dispatch(preferencesChanged((storage.read('preferences') ?? {}) as Partial<Preferences>));
}

export function persistInstallationState(store: AppStore, storage: JsonStorage): void {
  for (const [name, selectValue] of Object.entries(PERSISTED_VALUES)) {
    observeState(store, selectValue, (value) => storage.write(name, value));
  }
}
