import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/services/services';
import { loopbackHttp } from '../loopbackHttp';
import { createBrowserConnectServices } from './connectServices';
import { browserMediaSource } from './mediaSource';
import { createBrowserUploadServices } from './uploadServices';

export function createBrowserServices(): Services {
  return {
    http: loopbackHttp,
    storage: AsyncStorage,
    // A hidden tab keeps its sockets, and a developer switches tabs to watch the device page.
    lifecycle: { isForeground: () => true, subscribe: () => () => undefined },
    mediaSource: browserMediaSource,
    createId: () => crypto.randomUUID(),
    connect: createBrowserConnectServices(),
    upload: createBrowserUploadServices(),
  };
}
