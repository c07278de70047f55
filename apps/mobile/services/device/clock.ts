export interface Clock {
  /** The phone's own epoch time, which may be wrong. Screens use `useServerTime`. */
  getTimeMs(): number;
}

export const clock: Clock = { getTimeMs: () => Date.now() };
