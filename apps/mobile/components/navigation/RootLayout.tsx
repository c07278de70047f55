import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector, useTheme } from '../../hooks';
import { AppLockGate } from '../appLock/AppLockGate';
import { OfflineStripLayout } from '../feedback/OfflineStripLayout';
import { ToastHost } from '../ui';
import { RootStack } from './RootStack';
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
        <AppLockGate>
          <OfflineStripLayout>
            {/* Inside the strip's layout, so that a sheet's top inset matches its container. */}
            <BottomSheetModalProvider>
              <RootStack />
            </BottomSheetModalProvider>
          </OfflineStripLayout>
          <ToastHost />
        </AppLockGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
