import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser, useIsStaff } from '../../hooks';
import { usePendingLink } from './usePendingLink';

/** Decides which routes exist for the current user. Render it once the session is restored. */
export function RootStack(): ReactNode {
  const user = useCurrentUser();
  const isStaff = useIsStaff();
  const isProfileComplete = Boolean(user?.profileComplete);
  usePendingLink();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isProfileComplete}>
        <Stack.Screen name="(authenticated)" />
        <Stack.Protected guard={isStaff}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={user !== null}>
        <Stack.Protected guard={!isProfileComplete}>
          <Stack.Screen name="complete-profile" />
        </Stack.Protected>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(public)" />
      </Stack.Protected>
    </Stack>
  );
}
