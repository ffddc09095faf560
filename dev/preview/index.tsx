import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { fontAssets } from '@/constants/fontAssets';
import { paperTheme } from '@/constants/theme';
import { AppRoot } from '@/context/AppRoot';
import { ServicesContext } from '@/context/ServicesContext';
import { DevicePage } from '../device-page/DevicePage';
import { createBrowserServices } from '../services/browser/createBrowserServices';
import './browserShims';
import './fontScaleShim';
import '../../global.css';

const services = createBrowserServices();
const routeContext = require.context('../../app', true, /\.tsx$/);
const deviceId = /^\/device\/([^/]+)/.exec(location.pathname)?.[1];

function DevicePageRoot({ deviceId }: { deviceId: string }): ReactNode {
  const [areFontsLoaded] = useFonts(fontAssets);
  return (
    <ServicesContext value={services}>
      <ThemeProvider theme={paperTheme}>{areFontsLoaded && <DevicePage deviceId={deviceId} />}</ThemeProvider>
    </ServicesContext>
  );
}

registerRootComponent(() =>
  deviceId ? <DevicePageRoot deviceId={deviceId} /> : <AppRoot services={services} routeContext={routeContext} />,
);
