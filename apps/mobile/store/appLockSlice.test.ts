import { MINUTE_MS } from '@cocuyo/core';
import {
  appBackgrounded,
  appForegrounded,
  appLockSlice,
  appUnlocked,
  lockDeferred,
} from './appLockSlice';

function isUnlockedAfter(...actions) {
  return [appUnlocked(), ...actions].reduce(appLockSlice.reducer, undefined).isUnlocked;
}

it('stays unlocked after a dialog that did not background the app', () => {
  expect(isUnlockedAfter(appForegrounded(60 * MINUTE_MS))).toBe(true);
});

it('stays unlocked after a slow passcode prompt that backgrounded the app', () => {
  expect(isUnlockedAfter(appBackgrounded(0), appUnlocked(), appForegrounded(5 * MINUTE_MS))).toBe(
    true,
  );
});

it("locks when the phone's clock was set back", () => {
  expect(isUnlockedAfter(appBackgrounded(MINUTE_MS), appForegrounded(0))).toBe(false);
});

it('locks once a deferral of 20 minutes has ended', () => {
  expect(
    isUnlockedAfter(lockDeferred(0), appBackgrounded(0), appForegrounded(20 * MINUTE_MS)),
  ).toBe(false);
});
