import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { fontAssets } from '@/constants/fontAssets';
import type { Services } from '@/services/services';
import { createAppStores } from '@/stores/appStores';
import { AppStoresContext } from './AppStoresContext';
import { LanguageProvider } from './LanguageProvider';
import { ServicesContext } from './ServicesContext';

interface AppRootProps {
  services: Services;
  /** `require.context` over the `app/` directory. */
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, routeContext }: AppRootProps): ReactNode {
  const [stores] = useState(() => createAppStores(services));
  const preference = useStore(stores.language, (state) => state.preference);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => stores.session.getState().disconnect, [stores]);

  // The splash screen stays up until the root layout mounts.
  if (preference === null || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <LanguageProvider preference={preference}>
          <ExpoRoot context={routeContext} />
        </LanguageProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
