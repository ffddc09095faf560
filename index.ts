import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { createElement } from 'react';
import { AppRoot } from '@/context/AppRoot';
import { createNativeServices } from '@/services/native/createNativeServices';
import './global.css';

const services = createNativeServices();
const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services, routeContext }));
