import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Keeps Connect under any other screen of this group that a link opens first. */
export const unstable_settings = { anchor: 'index' };

export default function ConnectLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="scan" options={{ animation: 'fade' }} />
    </Stack>
  );
}
