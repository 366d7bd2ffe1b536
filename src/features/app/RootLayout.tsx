import { ToastHost } from '@ui/components/toasts';
import { fontAssets } from '@ui/fonts';
import { darkTheme, lightTheme } from '@ui/theme';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppServices } from '../common/services';
import { RootStack } from './RootStack';
import { StorageErrorScreen } from './StorageErrorScreen';

export function RootLayout(): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const status = useStore(useAppServices().session, (session) => session.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          {/* Sheets render in this host, so that toasts appear above them. */}
          <Portal.Host>
            {status === 'unreadable' ? <StorageErrorScreen /> : <RootStack />}
          </Portal.Host>
          <ToastHost />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
