import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks';

export default function PublicLayout(): ReactNode {
  const hasCompletedOnboarding = useAppSelector(
    (state) => state.preferences.hasCompletedOnboarding,
  );
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!hasCompletedOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
