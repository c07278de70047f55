import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector, useIsStaff, useTheme } from '../../hooks';
import { OfflineStripLayout } from '../feedback/OfflineStripLayout';
import { ToastHost } from '../ui';
import { useAppLifecycle } from './useAppLifecycle';

const FONT_ASSETS = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const { colorScheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const sessionStatus = useAppSelector((state) => state.session.status);
  const isStaff = useIsStaff();
  const isSignedIn = sessionStatus === 'signedIn';
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'restoring';

  useAppLifecycle();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <BottomSheetModalProvider>
          <OfflineStripLayout>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(authenticated)" />
                <Stack.Protected guard={isStaff}>
                  <Stack.Screen name="(staff)" />
                </Stack.Protected>
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(public)" />
              </Stack.Protected>
            </Stack>
          </OfflineStripLayout>
        </BottomSheetModalProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
