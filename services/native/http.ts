import { fetch } from 'expo/fetch';
import type { HttpService } from '@/services/http';

export const nativeHttp: HttpService = {
  fetch: fetch as HttpService['fetch'],
  createMultipartBody: ({ partName, mimeType, bytes }) => {
    const body = new FormData();
    // React Native's Blob cannot wrap bytes; expo/fetch encodes any part that has a bytes() method.
    const part = { name: partName, type: mimeType, bytes: async () => bytes };
    body.append(partName, part as unknown as Blob);
    return body;
  },
};
