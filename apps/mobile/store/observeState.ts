import type { AppStore, RootState } from './createStore';

/** Calls `onChange` whenever the selected value changes, until the returned function is called. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
