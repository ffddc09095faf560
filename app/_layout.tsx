import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { UiProvider } from '@/components/ui/UiProvider';
import { useAppStores } from '@/context/AppStoresContext';

export { RecoveryScreen as ErrorBoundary } from '@/components/ui/RecoveryScreen';

export default function RootLayout(): ReactNode {
  const isConnected = useStore(useAppStores().session, (session) => session.connection !== null);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={!isConnected}>
          <Stack.Screen name="(connect)" />
        </Stack.Protected>
        <Stack.Protected guard={isConnected}>
          <Stack.Screen name="(device)" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}
