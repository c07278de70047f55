import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ManifestSummary } from '../services/door/DoorManifest';
import type { DoorData } from '../services/door/doorStorage';
import type { AppThunk } from './createStore';
import { sessionEnded } from './sessionSlice';

type DoorStatus = ManifestSummary & { queuedCount: number };

const initialState: DoorStatus = {
  refreshedAt: null,
  soldCount: 0,
  admittedCount: 0,
  conflictCount: 0,
  queuedCount: 0,
};

/** Holds counts only: names and secrets stay in the encrypted manifest. */
export const doorSlice = createSlice({
  name: 'door',
  initialState,
  reducers: {
    doorStatusChanged: (_state, { payload }: PayloadAction<DoorStatus>) => payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export interface DoorContext {
  door: DoorData;
  staffId: string;
  /** The phone's time, corrected by the stored server offset. */
  now: Date;
}

/** Runs `operation` on the staff member's door data, then publishes the counts that it changed. */
export function runDoorOperation<Result>(
  operation: (context: DoorContext) => Result | Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services, storage }) => {
    const { session, clock } = getState();
    if (!session.user?.staffVenueId) throw new Error('The signed-in user has no staffVenueId');
    const now = new Date(services.clock.getTimeMs() + clock.offsetMs);
    const door = await storage.door.open(session.user.staffVenueId);
    try {
      return await operation({ door, staffId: session.user.id, now });
    } finally {
      if (getState().session.token === session.token) {
        const status = {
          ...door.manifest.getSummary(),
          queuedCount: door.queuedScans.entries.size,
        };
        dispatch(doorSlice.actions.doorStatusChanged(status));
      }
    }
  };
}
