import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export default function ConnectLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
    </Stack>
  );
}
