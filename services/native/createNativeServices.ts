import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services/services';
import { createNativeConnectServices } from './connectServices';
import { nativeHttp } from './http';
import { nativeLifecycle } from './lifecycle';
import { createNativeUploadServices } from './uploadServices';

export function createNativeServices(): Services {
  return {
    http: nativeHttp,
    storage: AsyncStorage,
    lifecycle: nativeLifecycle,
    // On a phone, expo-image and expo-video send `source.headers` themselves.
    mediaSource: { useLoadableSource: (source) => source },
    createId: randomUUID,
    connect: createNativeConnectServices(),
    upload: createNativeUploadServices(),
  };
}
