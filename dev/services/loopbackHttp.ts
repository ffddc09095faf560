import type { HttpService } from '@/services/http';
import { isLoopbackAddress } from './loopback';

/** HTTP over the standard `fetch` and `FormData`, refusing every destination outside 127.0.0.0/8. */
export const loopbackHttp: HttpService = {
  fetch: async (url, init) => {
    const { hostname } = new URL(url);
    if (!isLoopbackAddress(hostname)) throw new TypeError(`host ${hostname} is outside 127.0.0.0/8`);
    return fetch(url, { ...init, credentials: 'omit' });
  },
  createMultipartBody: ({ partName, mimeType, bytes }) => {
    const body = new FormData();
    body.append(partName, new Blob([bytes], { type: mimeType }), partName);
    return body;
  },
};
