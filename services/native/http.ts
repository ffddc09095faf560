import { fetch } from 'expo/fetch';
import type { HttpService } from '@/services/http';

/** On iOS `text()` never settles for a body that is cut off or aborted, which would outlast the request's timeout. */
async function fetchWithAbortableBody(url: string, init?: RequestInit): Promise<Response> {
  const response = await (fetch as HttpService['fetch'])(url, init);
  const readText = response.text.bind(response);
  response.text = () =>
    new Promise((resolve, reject) => {
      const rejectAborted = (): void => reject(new Error(`request to ${url} was aborted while reading the body`));
      if (init?.signal?.aborted) return rejectAborted();
      init?.signal?.addEventListener('abort', rejectAborted);
      readText().then(resolve, reject);
    });
  return response;
}

export const nativeHttp: HttpService = {
  fetch: fetchWithAbortableBody,
  createMultipartBody: ({ partName, mimeType, bytes }) => {
    const body = new FormData();
    // React Native's Blob cannot wrap bytes; expo/fetch encodes any part that has a bytes() method.
    const part = { name: partName, type: mimeType, bytes: async () => bytes };
    body.append(partName, part as unknown as Blob);
    return body;
  },
};
