import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useAppStorage, useCurrentUser } from '../../hooks';
import { doorApi } from '../../store/doorApi';

const SYNC_INTERVALS_MS = { idle: 60_000, scanning: 10_000 };

/** Uploads a staff member's queued scans and refreshes the manifest. The shortest interval applies. */
export function useDoorSync(activity: keyof typeof SYNC_INTERVALS_MS): void {
  const storage = useAppStorage();
  const venueId = useCurrentUser()?.staffVenueId;

  doorApi.endpoints.syncDoor.useQuerySubscription(venueId ?? skipToken, {
    pollingInterval: SYNC_INTERVALS_MS[activity],
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  });

  useEffect(() => {
    const isSignedInWithoutVenue = venueId === null;
    if (isSignedInWithoutVenue) storage.door.clearManifest();
  }, [storage, venueId]);
}
