import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createQueryClient } from '../../account/open-account';
import { useSession } from '../../account/session-context';
import { SettingsProvider, useSettings } from '../../account/settings-context';
import { FONT_ASSETS } from '../../ui/fonts';
import { ThemeProvider } from '../../ui/theme-provider';
import { Toaster } from '../../ui/toaster';
import { STACK_OPTIONS } from './stack-options';
import { StartupErrorScreen } from './startup-error-screen';

function RootStack(): ReactNode {
  const { status, account } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'restoring' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'failed') return <StartupErrorScreen />;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="sign-in/email" />
      </Stack.Protected>
    </Stack>
  );
}

function ThemedRoot(): ReactNode {
  return (
    <ThemeProvider appearance={useSettings().appearance}>
      <RootStack />
      <Toaster />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const [signedOutQueryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={signedOutQueryClient}>
          <SettingsProvider>
            <ThemedRoot />
          </SettingsProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
