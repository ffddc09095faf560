import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';

export default function NotFoundRoute(): ReactNode {
  const isConnected = useStore(useAppStores().session, (session) => session.connection !== null);
  return <Redirect href={isConnected ? '/home' : '/'} />;
}
